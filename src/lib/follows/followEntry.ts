import { z } from 'zod';
import { zFollow, zFollowCard, zFollowedAircraft } from '@/services/api/generated/zod.gen';
import { HOUR_MS } from '../format/time';

/** The server applies the same limit to flight and slot follows. */
const FOLLOW_LIFETIME_MS = 36 * HOUR_MS;

export const followEntrySchema = z.object({
  /** What the server receives. */
  follow: zFollow,
  /** Names the follow until it has a card. */
  title: z.string(),
  /** The latest card. A bell alone has one too, for the list of follows. */
  card: zFollowCard.nullable(),
  /** When the app started the card on the Lock Screen; null while that is still due. */
  cardStartedAtMs: z.number().nullable(),
  aircraft: zFollowedAircraft.nullable(),
});

export type FollowEntry = z.infer<typeof followEntrySchema>;
type StoredFollow = FollowEntry['follow'];

/** What can be followed. It has at most one follow. */
export type FollowSubject = Pick<FollowEntry, 'title' | 'aircraft'> &
  (
    | { kind: 'flight'; keyType: 'icao24' | 'flightNumber'; key: string; offAt: string | null }
    | { kind: 'slot' | 'airport'; key: string }
  );

/** What the user chooses. An option that the kind of follow lacks is ignored. */
export interface FollowOptions {
  showCard?: boolean;
  notifyDelay?: boolean;
  delayThresholdMin?: number;
  referenceArrivalAt?: string | null;
  notifyEachLetter?: boolean;
}

/** A follow of a flight number also matches its aircraft, once the server has found that. */
export function isFollowOf({ follow, aircraft }: FollowEntry, { kind, key }: FollowSubject): boolean {
  return follow.kind === kind && (follow.key === key || aircraft?.icao24 === key);
}

export function hasBell(follow: StoredFollow): boolean {
  return follow.kind === 'airport' || follow.notifyDelay;
}

export function isExpired({ kind, startedAt }: StoredFollow, nowMs: number): boolean {
  return kind !== 'airport' && nowMs - Date.parse(startedAt) >= FOLLOW_LIFETIME_MS;
}

export function createEntry({ title, aircraft, ...subject }: FollowSubject, id: string, nowMs: number): FollowEntry {
  const follow = zFollow.parse({ ...subject, id, startedAt: new Date(nowMs).toISOString(), showCard: false });
  return { follow, title, aircraft, card: null, cardStartedAtMs: null };
}

export function applyOptions(entry: FollowEntry, options: FollowOptions): FollowEntry {
  const follow = zFollow.parse({ ...entry.follow, ...options });
  return { ...entry, follow, cardStartedAtMs: follow.showCard ? entry.cardStartedAtMs : null };
}

/** Returns null unless delay notifications are on. */
export function getDelayOptions(
  entry: FollowEntry | undefined,
): { delayThresholdMin: number; referenceArrivalAt: string | null } | null {
  const follow = entry?.follow;
  if (!follow || follow.kind === 'airport' || !follow.notifyDelay) return null;
  const referenceArrivalAt = follow.kind === 'flight' ? follow.referenceArrivalAt : null;
  return { delayThresholdMin: follow.delayThresholdMin, referenceArrivalAt };
}
