export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUNS ?? 300),
  seed: Number(process.env.PROPERTY_SEED ?? 20270108),
};

export const PROPERTY_TIMEOUT_MS = 60_000 + 100 * PROPERTY_OPTIONS.numRuns;
