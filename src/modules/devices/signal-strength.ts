const STRONG_MIN_RSSI_DBM = -67;
const FAIR_MIN_RSSI_DBM = -80;

export function getSignalStrength(rssiDbm: number | null): 'strong' | 'fair' | 'weak' | 'unknown' {
  if (rssiDbm === null) return 'unknown';
  if (rssiDbm >= STRONG_MIN_RSSI_DBM) return 'strong';
  return rssiDbm >= FAIR_MIN_RSSI_DBM ? 'fair' : 'weak';
}
