import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCalibrationWarning } from '@/src/modules/devices/calibration';
import type { Device } from '@/src/records/device';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { Banner } from '@/src/shared/ui/Banner';

export function CalibrationBanner({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation('devices');
  const warning = getCalibrationWarning(device, new Date());
  if (!warning) return null;

  const date = device.lastCalibration && formatCalendarDate(device.lastCalibration);
  return (
    <Banner
      tone="warning"
      title={t(`calibration.${warning}.title`)}
      message={t(`calibration.${warning}.message`, { date })}
    />
  );
}
