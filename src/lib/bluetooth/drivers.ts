import type { Advertisement, Driver } from '@/src/lib/bluetooth/driver';
import { berryMedDriver } from '@/src/lib/bluetooth/oximeters/berrymed-driver';
import { noninDriver } from '@/src/lib/bluetooth/oximeters/nonin-driver';
import { pc60Driver } from '@/src/lib/bluetooth/oximeters/pc60-driver';
import { plxDriver } from '@/src/lib/bluetooth/oximeters/plx-driver';
import { spirolumeDriver } from '@/src/lib/bluetooth/spirometer-driver';
import type { DeviceKind } from '@/src/records/device';

/** The first match applies, so a maker's driver precedes the one for a standard service. */
const DRIVERS: Driver<DeviceKind>[] = [
  spirolumeDriver,
  noninDriver,
  pc60Driver,
  berryMedDriver,
  plxDriver,
];

export function findAdvertisedDriver(advertisement: Advertisement): Driver<DeviceKind> | undefined {
  return DRIVERS.find((driver) => driver.matchesAdvertisement(advertisement));
}

export function findDriver<Kind extends DeviceKind>(
  kind: Kind,
  driverId: string,
): Driver<Kind> | undefined {
  return DRIVERS.find(
    (driver): driver is Driver<Kind> => driver.kind === kind && driver.id === driverId,
  );
}
