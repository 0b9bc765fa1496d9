import type {
  CompanionState,
  DeliveredMessage,
  DeliveredReminder,
} from '@/dev/companion/companion-state';
import { PAGE_STYLE } from '@/dev/companion/page-style';
import { formatRepeatDays } from '@/src/modules/reminders/reminder-days';
import { getLinkCode } from '@/src/records/companion';
import type { Patient } from '@/src/records/patient';
import { formatDateTime } from '@/src/shared/format/dates';
import { html, type Html } from '@/src/shared/format/html';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { LUNG_MODELS } from '@/test/fakes/device/simulated-patient';

type PageModel = { state: CompanionState; patients: Patient[]; patient?: Patient; notice?: string };

function formatReminder(reminder: DeliveredReminder): string {
  const { active, kind, days, timeLocal, timeZone, message } = reminder;
  const schedule = `${formatRepeatDays(days)} at ${timeLocal} (${timeZone})`;
  return [active ? 'Active' : 'Inactive', kind, schedule, message].join(' · ');
}

function formatMessage({ sentAt, text }: DeliveredMessage): string {
  return `${formatDateTime(sentAt)} · ${text}`;
}

function renderList(title: string, lines: string[]): Html {
  const items = lines.map((line) => html`<li>${line}</li>`);
  return html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${
      items.length > 0
        ? html`<ul>
            ${items}
          </ul>`
        : html`<p>None yet. Reload to see new ones.</p>`
    }
  </section>`;
}

function renderDeliveries(state: CompanionState, patient: Patient): Html[] {
  const reminders = [...state.reminders.values()].filter(
    ({ patientId }) => patientId === getLinkCode(patient),
  );
  const messages = [...state.messages.values()]
    .filter(({ patientId }) => patientId === getLinkCode(patient))
    .sort((left, right) => left.sentAt.localeCompare(right.sentAt));
  return [
    renderList('Delivered reminders', reminders.map(formatReminder)),
    renderList('Delivered messages', messages.map(formatMessage)),
  ];
}

function renderForm(action: string, patient: Patient | undefined, controls: Html): Html {
  return html`<form method="post" action="${action}">
    <input type="hidden" name="patientId" value="${patient?.id}" />
    <input type="hidden" name="linkCode" value="${patient && getLinkCode(patient)}" />
    ${controls}
  </form>`;
}

function renderPatientPicker(patients: Patient[], selectedPatient: Patient): Html {
  const options = patients.map(
    (patient) =>
      html`<option value="${patient.id}" ${patient === selectedPatient && 'selected'}>
        ${formatIdentityLine(patient)}
      </option>`,
  );
  return html`<section>
    <form onchange="this.submit()">
      <label
        >Patient
        <select name="patientId">
          ${options}
        </select></label
      >
    </form>
    <p>
      ${selectedPatient.companionLinked ? 'Linked' : 'Not linked'} · code
      ${getLinkCode(selectedPatient)}
    </p>
  </section>`;
}

function renderEventForms(patient: Patient): Html {
  const lungOptions = Object.keys(LUNG_MODELS).map(
    (lungs) => html`<option value="${lungs}">${lungs.replaceAll('_', ' ')}</option>`,
  );
  const controlGroups = [
    html`<button name="type" value="link">Link companion app</button>`,
    html`<label>Message <input name="text" required /></label>
      <button name="type" value="message">Send message</button>`,
    html`<label
        >Lungs
        <select name="lungs">
          ${lungOptions}
        </select></label
      >
      <button name="type" value="home_test">Send home test</button>`,
  ];
  return html`<section>
    <h2>Send as the patient</h2>
    ${controlGroups.map((controls) => renderForm('/events', patient, controls))}
  </section>`;
}

function renderFailureControl({ isFailing }: CompanionState, patient?: Patient): Html {
  const button = html`<button name="isFailing" value="${String(!isFailing)}">
    ${isFailing ? 'Accept deliveries' : 'Fail deliveries'}
  </button>`;
  return html`<section>
    <h2>Service</h2>
    <p>${isFailing ? 'Every delivery fails with status 503.' : 'Every delivery is accepted.'}</p>
    ${renderForm('/failure', patient, button)}
  </section>`;
}

export function renderCompanionPage({ state, patients, patient, notice }: PageModel): string {
  const patientSections = patient
    ? [
        renderPatientPicker(patients, patient),
        renderEventForms(patient),
        renderDeliveries(state, patient),
      ]
    : html`<section><p>No patients yet. Add one in the app, then reload.</p></section>`;
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Spirolume companion stand-in</title>
      <style>
        ${{ markup: PAGE_STYLE }}
      </style>
      <main>
        <h1>Companion stand-in</h1>
        <p>See what a patient receives, and act as their companion app.</p>
        ${notice && html`<p role="status">${notice}</p>`} ${patientSections}
        ${renderFailureControl(state, patient)}
      </main>
    </html>`.markup;
}
