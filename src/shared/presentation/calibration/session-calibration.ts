import type { Session } from '@/src/records/session';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel, NoticeModel } from '@/src/shared/presentation/display-models';

const translate = getTranslator('calibration');

export function buildCalibrationRows({ calibrationState }: Session): KeyValueModel[] {
  if (calibrationState === null) return [];
  return [{ label: translate('session.label'), value: translate(`session.${calibrationState}`) }];
}

export function buildCalibrationNotices({ calibrationState }: Session): NoticeModel[] {
  if (calibrationState === 'failed') return [{ text: translate('notice.failed'), tone: 'danger' }];
  if (calibrationState === 'overdue')
    return [{ text: translate('notice.overdue'), tone: 'warning' }];
  return [];
}
