import { memoize } from 'es-toolkit/function';
import { IANAZone, Info, type Zone } from 'luxon';
import { DAY_MS } from './Clock.ts';

/** Luxon asks `Intl` for every offset, which would take most of the time of a list request. */
class CachingZone extends IANAZone {
  private readonly getDayStartOffset = memoize((dayIndex: number) =>
    super.offset(dayIndex * DAY_MS),
  );

  override offset(timeMs: number): number {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const startOffset = this.getDayStartOffset(dayIndex);
    const hasTransition = startOffset !== this.getDayStartOffset(dayIndex + 1);
    return hasTransition ? super.offset(timeMs) : startOffset;
  }
}

export const getZone = memoize((timeZone: string): Zone => {
  const zone = Info.normalizeZone(timeZone);
  return zone instanceof IANAZone ? new CachingZone(timeZone) : zone;
});
