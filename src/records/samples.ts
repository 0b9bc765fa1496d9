import { z } from 'zod';

function isSampleArray(value: unknown, maxCount: number, maxMagnitude: number): boolean {
  if (!Array.isArray(value) || value.length > maxCount) return false;
  for (let index = 0; index < value.length; index += 1) {
    const sample = value[index];
    const isValid = typeof sample === 'number' && sample >= -maxMagnitude && sample <= maxMagnitude;
    if (!isValid) return false;
  }
  return true;
}

/** An array of finite numbers. Without a JIT, z.array(z.number()) is too slow for a signal. */
export function createSamplesSchema(
  maxCount: number,
  maxMagnitude = Number.MAX_VALUE,
): z.ZodType<number[], number[]> {
  return z.custom<number[]>(
    (value) => isSampleArray(value, maxCount, maxMagnitude),
    `must be at most ${maxCount} numbers, each with a magnitude of at most ${maxMagnitude}`,
  );
}
