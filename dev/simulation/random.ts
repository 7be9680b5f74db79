import Alea from 'alea';

export type Seed = number | string;

export interface Random {
  sampleUniform: (min: number, max: number) => number;
  /** Both bounds are inclusive. */
  sampleInteger: (min: number, max: number) => number;
  /** Samples a normal distribution with mean 0. */
  sampleNormal: (standardDeviation: number) => number;
  sampleBoolean: (probability: number) => boolean;
}

export function createRandom(seed: Seed): Random {
  const generateFraction = Alea(seed);
  return {
    sampleUniform: (min, max) => min + (max - min) * generateFraction(),
    sampleInteger: (min, max) => min + Math.floor((max - min + 1) * generateFraction()),
    // Box-Muller transform.
    sampleNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - generateFraction())) *
      Math.cos(2 * Math.PI * generateFraction()),
    sampleBoolean: (probability) => generateFraction() < probability,
  };
}
