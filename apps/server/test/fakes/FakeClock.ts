/** Follows real time from a settable origin. */
export class FakeClock {
  private offsetMs = 0;

  getTime() {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }

  setTime(isoTimestamp: string) {
    this.offsetMs = Date.parse(isoTimestamp) - Date.now();
  }
}
