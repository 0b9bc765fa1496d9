import type {
  ErrorCode,
  Finding,
  ForcedTrial,
  ValueStatus,
  WarningCode,
} from '@/src/records/forced-trial';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TileModel } from '@/src/shared/presentation/display-models';
import { getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('trials');

const STATUS_TONES: Record<ValueStatus, Tone> = {
  acceptable: 'success',
  usable: 'warning',
  unusable: 'danger',
};

type TrialMessage = {
  title: string;
  explanation: string;
};

export function describeTrialCode(code: ErrorCode | WarningCode): TrialMessage {
  return {
    title: translate(`code.${code}.title`),
    explanation: translate(`code.${code}.explanation`),
  };
}

/** "Cough in the first second (dismissed by the clinician)" */
export function formatFinding({ code, source, isDismissed }: Finding): string {
  const title = translate(`code.${code}.title`);
  return translate(`finding.${isDismissed ? 'dismissed' : source}`, { title });
}

function buildStatusTile(param: 'FEV1' | 'FVC', value: string, status: ValueStatus): TileModel {
  const label = getParamLabel(param) + SEPARATOR + translate(`status.${status}`);
  return { label, value, tone: STATUS_TONES[status] };
}

/** "1.76 L" over "FEV1 · acceptable", and the same for FVC. */
export function buildStatusTiles(trial: ForcedTrial, units: Units): TileModel[] {
  return [
    buildStatusTile('FEV1', formatQuantity(trial.fev1L, units.volume), trial.fev1Status),
    buildStatusTile('FVC', formatQuantity(trial.fvcL, units.volume), trial.fvcStatus),
  ];
}

/** A trial with an error code is unacceptable; the text then says what remains valid. */
export function formatStatuses({ fev1Status, fvcStatus }: ForcedTrial): string {
  if (fev1Status === 'acceptable' && fvcStatus === 'acceptable') return translate('acceptable');
  return translate('unacceptable', {
    fev1Status: translate(`status.${fev1Status}`),
    fvcStatus: translate(`status.${fvcStatus}`),
  });
}

export function formatDecision({
  accepted,
  isRepeated,
}: Pick<ForcedTrial, 'accepted' | 'isRepeated'>): string {
  if (accepted === null) return translate('decision.undecided');
  if (accepted) return translate('decision.accepted');
  return translate(isRepeated ? 'decision.repeated' : 'decision.rejected');
}
