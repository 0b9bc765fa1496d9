import type { Columns } from '@/functions/src/export/export-table';
import type { ExportedSession, ExportedTrial } from '@/functions/src/export/exported-session';
import { KEY_COLUMNS } from '@/functions/src/export/session-columns';

function getDecision({ accepted, isRepeated }: ExportedTrial): string {
  if (accepted === null) return 'undecided';
  if (accepted) return 'accepted';
  return isRepeated ? 'repeated' : 'rejected';
}

export const TRIAL_COLUMNS: Columns<ExportedSession & { trial: ExportedTrial }> = {
  ...KEY_COLUMNS,
  trial_number: ({ trial }) => trial.index,
  recorded_at: ({ trial }) => trial.recordedAt,
  decision: ({ trial }) => getDecision(trial),
  fev1_status: ({ trial }) => trial.fev1Status,
  fvc_status: ({ trial }) => trial.fvcStatus,
  error_codes: ({ trial }) => trial.errorCodes?.join(' '),
  fvc_l: ({ trial }) => trial.fvcL,
  fev1_l: ({ trial }) => trial.fev1L,
  fev075_l: ({ trial }) => trial.fev075L,
  fev6_l: ({ trial }) => trial.fev6L,
  fivc_l: ({ trial }) => trial.fivcL,
  pef_l_s: ({ trial }) => trial.pefLps,
  fef2575_l_s: ({ trial }) => trial.fef2575Lps,
  fef25_l_s: ({ trial }) => trial.fef25Lps,
  fef50_l_s: ({ trial }) => trial.fef50Lps,
  fef75_l_s: ({ trial }) => trial.fef75Lps,
  bev_l: ({ trial }) => trial.bevL,
  fet_s: ({ trial }) => trial.fetS,
  rise_time_s: ({ trial }) => trial.riseTimeS,
  hesitation_time_s: ({ trial }) => trial.hesitationTimeS,
  vc_l: ({ trial }) => trial.vcL,
  ic_l: ({ trial }) => trial.icL,
  vt_l: ({ trial }) => trial.vtL,
  passed_resting_level: ({ trial }) =>
    trial.vcL === undefined ? null : trial.hasPassedRestingLevel,
};
