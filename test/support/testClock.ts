export const TEST_NOW = '2024-09-30T15:00:00.000Z';

/** Starts at `start`. A frozen clock moves only through `advanceBy`. */
export function createTestClock(start = TEST_NOW, { isFrozen = true } = {}) {
  const createdAtMs = Date.now();
  let baseMs = Date.parse(start);
  return {
    now: () => new Date(baseMs + (isFrozen ? 0 : Date.now() - createdAtMs)),
    advanceBy(durationMs) {
      baseMs += durationMs;
    },
  };
}
