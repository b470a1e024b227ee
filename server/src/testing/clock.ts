/** Stands still until it is moved. */
export function createTestClock(start: string | number = Date.now()) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: (time: string | number) => (now = new Date(time).getTime()),
    advance: (milliseconds: number) => (now += milliseconds),
  };
}
