export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
