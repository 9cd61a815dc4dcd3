export type PositionFreshness = 'fresh' | 'stale' | 'expired';

const STALE_AFTER_MS = 60_000;
const EXPIRED_AFTER_MS = 300_000;

/** Never negative: `seenAt` can be slightly ahead of the phone's corrected clock. */
export function getPositionAgeMs(seenAt: string, nowMs: number): number {
  return Math.max(0, nowMs - Date.parse(seenAt));
}

/** A position without a time counts as expired. */
export function getPositionFreshness(seenAt: string | null, nowMs: number): PositionFreshness {
  if (seenAt === null) return 'expired';
  const ageMs = getPositionAgeMs(seenAt, nowMs);
  if (ageMs > EXPIRED_AFTER_MS) return 'expired';
  return ageMs > STALE_AFTER_MS ? 'stale' : 'fresh';
}
