import type { DeviceLevels } from '@/src/lib/bluetooth/device-link';

const LOW_BATTERY_PERCENT = 20;
const STRONG_MIN_RSSI_DBM = -67;
const FAIR_MIN_RSSI_DBM = -80;

export function hasLowBattery({ batteryPercent, isBatteryLow = false }: DeviceLevels): boolean {
  return isBatteryLow || (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT);
}

export function getSignalStrength(rssiDbm: number | null): 'strong' | 'fair' | 'weak' | 'unknown' {
  if (rssiDbm === null) return 'unknown';
  if (rssiDbm >= STRONG_MIN_RSSI_DBM) return 'strong';
  return rssiDbm >= FAIR_MIN_RSSI_DBM ? 'fair' : 'weak';
}
