import {
  buildColumns,
  buildText,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import {
  BOX_PADDING_PX,
  COLUMN_WIDTH_PX,
  CONTENT_WIDTH_PX,
  FIELD_GAP_PX,
  LOGO_SIZE_PX,
  SIGNATURE_HEIGHT_PX,
  TITLE_WIDTH_PX,
} from '@/src/modules/reports/document/page-metrics';
import { buildFields } from '@/src/modules/reports/document/result-blocks';
import type { ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { html } from '@/src/shared/format/html';
import { formatFullName } from '@/src/shared/format/patient-text';
import { isolateDirection } from '@/src/shared/format/text-direction';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';

const translate = getTranslator('reports');
const translateAuth = getTranslator('auth');

/** The logo and text are on the left, and the title of the report on the right. */
export function buildPageHeader(title: string, text: string, logoUri: string | null): Block {
  const logoSize = logoUri ? LOGO_SIZE_PX : { width: 0, height: 0 };
  const textWidthPx = CONTENT_WIDTH_PX - logoSize.width - TITLE_WIDTH_PX - 2 * BOX_PADDING_PX;
  const textBlock = buildText(text, 'subtitle', textWidthPx);
  const titleBlock = buildText(title, 'subtitle', TITLE_WIDTH_PX);
  const heightPx =
    Math.max(logoSize.height, textBlock.heightPx, titleBlock.heightPx) + BOX_PADDING_PX;
  return {
    content: html`<header style="min-height: ${heightPx}px">
      ${logoUri && html`<img alt="" src="${logoUri}" />`} ${textBlock.content}
      <h1 class="subtitle">${title}</h1>
    </header>`,
    heightPx,
  };
}

export function buildLetterhead({ clinician }: ReportSnapshot, title: string): Block {
  const defaultName = clinician.logoUri ? '' : translate('document.appName');
  return buildPageHeader(title, clinician.clinicName ?? defaultName, clinician.logoUri);
}

export function buildPatientBlock({ patient, details }: ReportSnapshot): Block {
  const { patientIdNo, dob, studyCode } = patient;
  const fields = [
    { label: translate('document.patientIdNo'), value: patientIdNo },
    { label: translate('document.dob'), value: formatCalendarDate(dob) },
    ...buildSessionRows(details.session),
    ...(studyCode ? [{ label: translate('document.studyCode'), value: studyCode }] : []),
  ];
  return stackBlocks(
    [buildText(formatFullName(patient), 'title'), buildFields(fields, 4)],
    FIELD_GAP_PX.row,
  );
}

export function buildSignatureBlock({ clinician }: ReportSnapshot): Block {
  const credentials = [
    clinician.clinicianName ?? clinician.email,
    translateAuth(`professions.${clinician.profession}`),
    translate('document.licence', { licenceNo: clinician.licenceNo }),
  ];
  const field = {
    label: translate('document.clinician'),
    value: credentials.map(isolateDirection).join(SEPARATOR),
  };
  return buildColumns(buildFields([field], 1, COLUMN_WIDTH_PX), {
    content: html`<div class="signature caption">
      <p>${translate('document.signature')}</p>
      <p>${translate('document.date')}</p>
    </div>`,
    heightPx: SIGNATURE_HEIGHT_PX,
  });
}
