import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import type { BdTest } from '@/src/records/bd-test';
import type { ResultParam } from '@/src/records/result';
import { GRADES, type Session, type SessionType } from '@/src/records/session';
import { formatRelativeDate } from '@/src/shared/format/dates';
import { formatQuantity, type DisplayUnit, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { getBdOutcome } from '@/src/shared/presentation/bronchodilator/comparison-format';
import type { KeyValueModel, ListEntryModel } from '@/src/shared/presentation/display-models';
import { getParamLabel, getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { buildOximetryListValues } from '@/src/shared/presentation/oximetry/oximetry-conclusion';

const translate = getTranslator('results');
const translateComparison = getTranslator('comparison');

function buildValue(param: ResultParam, value: number | null, unit: DisplayUnit): KeyValueModel {
  return { label: getParamLabel(param), value: formatQuantity(value, unit) };
}

function buildForcedValues({ summary }: Session, units: Units): KeyValueModel[] {
  return [buildValue('FEV1', summary.fev1L, units.volume)];
}

const VALUE_BUILDERS: Record<SessionType, (session: Session, units: Units) => KeyValueModel[]> = {
  forced: buildForcedValues,
  bd_pre: buildForcedValues,
  bd_post: buildForcedValues,
  slow: ({ summary }, units) => [buildValue('VC', summary.vcL, units.volume)],
  peak: ({ summary }, units) => [buildValue('PEF', summary.pefLps, units.peakFlow)],
  oximetry: buildOximetryListValues,
};

function formatSubtitle(session: Session, now: Date): string {
  const parts = [
    formatRelativeDate(session.startedAt, now),
    translate(`location.${session.location}`),
  ];
  if (!session.isSupervised) parts.push(translate('list.unsupervised'));
  if (session.oximetryContext?.partialReason) parts.push(translate('list.partial'));
  if (session.status !== 'completed') parts.push(translate(`list.${session.status}`));
  return parts.join(SEPARATOR);
}

/** Needs neither trials nor results. */
export function buildSessionListEntry(session: Session, units: Units, now: Date): ListEntryModel {
  return {
    title: getTestTitle(session, 'short'),
    subtitle: formatSubtitle(session, now),
    grade: session.grade,
    values: VALUE_BUILDERS[session.type](session, units),
  };
}

/** One entry for both sessions of bdTest. It shows the worse of their grades. */
export function buildBdTestListEntry(
  bdTest: BdTest,
  pre: Session,
  post: Session | null,
  now: Date,
): ListEntryModel {
  const grade = GRADES.findLast(
    (candidate) => candidate === pre.grade || candidate === post?.grade,
  );
  const outcome = getBdOutcome(applyExpiry(bdTest, now));
  return {
    title: translateComparison('list.title'),
    subtitle: formatSubtitle(pre, now),
    grade: grade ?? null,
    values: [
      {
        label: translateComparison('list.response'),
        value: translateComparison(`list.${outcome}`),
      },
    ],
  };
}
