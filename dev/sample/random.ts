import { crc32 } from 'node:zlib';
import { randomLcg, randomNormal } from 'd3-random';

/** Keeps routine readings inside the default alert limits. */
const MAX_STANDARD_SCORE = 2;

/** Draws from a truncated normal distribution, and rounds to a multiple of `step`. */
export type DrawNumber = (mean: number, standardDeviation: number, step?: number) => number;

/** The same `seed` gives the same sequence. */
export function createNumberGenerator(seed: string): DrawNumber {
  const drawScore = randomNormal.source(randomLcg(crc32(seed)))();
  return (mean, standardDeviation, step = 1) => {
    const score = Math.max(-MAX_STANDARD_SCORE, Math.min(MAX_STANDARD_SCORE, drawScore()));
    const stepCount = Math.round((mean + score * standardDeviation) / step);
    return Number((stepCount * step).toFixed(2));
  };
}
