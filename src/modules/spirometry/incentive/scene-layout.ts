// Every length is in the units of a square scene, which DandelionScene scales to its card.

export const SCENE_SIZE = 320;
export const HEAD = { x: 132, y: 132, radius: 30 };

type SeedLayout = {
  /** Clockwise from straight up. */
  angleDeg: number;
  /** From the centre of the head to the middle of the seed. */
  distance: number;
  /** Where the flight ends, relative to its start. */
  flightX: number;
  flightY: number;
  flightDurationMs: number;
};

const RINGS = [
  { seedCount: 16, distance: 66 },
  { seedCount: 12, distance: 46 },
];
/** Coprime with each seedCount, so that consecutive seeds leave from different sides. */
const RELEASE_STRIDE = 7;

/** In the order of release: the outer ring first. */
export const SEEDS: SeedLayout[] = RINGS.flatMap(({ seedCount, distance }) =>
  Array.from({ length: seedCount }, (_, index) => ({
    angleDeg: (((index * RELEASE_STRIDE) % seedCount) + 0.5) * (360 / seedCount) - 180,
    distance,
    flightX: 230 + 30 * (index % 3),
    flightY: -10 - 32 * (index % 7),
    flightDurationMs: 1700 + 330 * (index % 5),
  })),
);

/** Each flower opens once that many seeds have been released. */
export const FLOWERS = [
  { x: 214, y: 266, seedCount: 8 },
  { x: 44, y: 274, seedCount: 13 },
  { x: 282, y: 254, seedCount: 17 },
  { x: 250, y: 284, seedCount: 21 },
  { x: 80, y: 290, seedCount: 24 },
  { x: 186, y: 292, seedCount: SEEDS.length },
  { x: 302, y: 290, seedCount: SEEDS.length },
  { x: 16, y: 250, seedCount: SEEDS.length },
];
