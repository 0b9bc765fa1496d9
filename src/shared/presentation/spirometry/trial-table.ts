import { applyPlateauWaiver } from '@/src/clinical/forced/plateau-waiver';
import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import { getTrialWarnings } from '@/src/clinical/forced/trial-warnings';
import { summarizePeakFlowTrials } from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import { findSlowFault } from '@/src/clinical/slow/assess-slow-trials';
import type { ForcedTrial, ValueStatus } from '@/src/records/forced-trial';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import type { ResultParam } from '@/src/records/result';
import type { SessionType } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { SlowTrial } from '@/src/records/slow-trial';
import { filterTrialsByKind } from '@/src/records/trial';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatInUnit, type DisplayUnit, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  TableCellModel,
  TableModel,
  TableRowModel,
} from '@/src/shared/presentation/display-models';
import { getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';
import {
  describeTrialCode,
  formatDecision,
  formatFinding,
  formatStatuses,
} from '@/src/shared/presentation/spirometry/trial-messages';

const translate = getTranslator('trials');

function formatColumn(param: ResultParam, unit: DisplayUnit): string {
  return translate('table.column', { label: getParamLabel(param), unit });
}

function buildRow(
  trial: ForcedTrial | SlowTrial | PeakFlowTrial,
  cells: TableCellModel[],
  remarks: string[] = [],
): TableRowModel {
  const note = [formatDecision(trial), ...remarks].join(SEPARATOR);
  return { label: translate('table.trial', { index: trial.index }), unit: null, cells, note };
}

function buildGradedCell(
  volumeL: number | null,
  status: ValueStatus,
  units: Units,
): TableCellModel {
  const text = formatInUnit(volumeL, units.volume);
  return status === 'acceptable' ? { text } : { text, emphasis: 'warning' };
}

function buildForcedCells(trial: ForcedTrial, units: Units): TableCellModel[] {
  return [
    buildGradedCell(trial.fev1L, trial.fev1Status, units),
    buildGradedCell(trial.fvcL, trial.fvcStatus, units),
    { text: formatInUnit(trial.pefLps, units.flow) },
    { text: formatDecimal(trial.fetS, 1) },
  ];
}

function buildForcedTable(details: SessionDetails, units: Units): TableModel {
  const { isPlateauWaived, demographics } = details.session;
  const storedTrials = filterTrialsByKind(details.trials, 'forced');
  const { bestTrial } = selectSessionValues(details);
  const rows = applyPlateauWaiver(storedTrials, demographics.ageYears, isPlateauWaived).map(
    (trial) =>
      buildRow(trial, buildForcedCells(trial, units), [
        ...(trial.index === bestTrial?.index ? [translate('table.best')] : []),
        formatStatuses(trial),
        ...trial.findings.map(formatFinding),
        ...getTrialWarnings(trial, storedTrials).map((code) => describeTrialCode(code).title),
      ]),
  );
  const columns = [
    formatColumn('FEV1', units.volume),
    formatColumn('FVC', units.volume),
    formatColumn('PEF', units.flow),
    translate('table.fet'),
  ];
  return { columns, rows, footnote: null };
}

function buildSlowTable({ trials }: SessionDetails, units: Units): TableModel {
  const unit = units.volume;
  const slowTrials = filterTrialsByKind(trials, 'slow');
  const rows = slowTrials.map((trial) => {
    const volumesL = [trial.vcL, trial.icL, trial.vtL];
    const fault = findSlowFault(trial, slowTrials);
    const cells = volumesL.map((volumeL) =>
      buildGradedCell(volumeL, fault ? 'unusable' : 'acceptable', units),
    );
    const remark = fault ?? (trial.icL === null ? 'noBaseline' : null);
    return buildRow(trial, cells, remark ? [translate(`table.${remark}`)] : []);
  });
  const columns = [formatColumn('VC', unit), formatColumn('IC', unit), formatColumn('VT', unit)];
  return { columns, rows, footnote: null };
}

function buildPeakFlowTable({ trials }: SessionDetails, { peakFlow: unit }: Units): TableModel {
  const peakFlowTrials = filterTrialsByKind(trials, 'peak');
  const bestTrial = summarizePeakFlowTrials(peakFlowTrials)?.bestTrial;
  const rows = peakFlowTrials.map((trial) => {
    const text = formatInUnit(trial.pefLps, unit);
    return trial === bestTrial
      ? buildRow(trial, [{ text, emphasis: 'highlight' }], [translate('table.best')])
      : buildRow(trial, [{ text }]);
  });
  return { columns: [formatColumn('PEF', unit)], rows, footnote: null };
}

const TABLE_BUILDERS: Record<SessionType, (details: SessionDetails, units: Units) => TableModel> = {
  forced: buildForcedTable,
  bd_pre: buildForcedTable,
  bd_post: buildForcedTable,
  slow: buildSlowTable,
  peak: buildPeakFlowTable,
  oximetry: () => ({ columns: [], rows: [], footnote: null }),
};

/** One row per stored trial of a forced, slow or peak flow session, excluded trials included. */
export function buildTrialTable(details: SessionDetails, units: Units): TableModel {
  return TABLE_BUILDERS[details.session.type](details, units);
}
