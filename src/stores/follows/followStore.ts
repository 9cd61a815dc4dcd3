import { compact } from 'es-toolkit';
import { z } from 'zod';
import { followEntrySchema, isFollowOf, type FollowEntry, type FollowSubject } from '@/lib/follows/followEntry';
import type { FollowState } from '@/services/api/generated';
import { createPersistedStore } from '../persistedStore';

export const MAX_FOLLOW_COUNT = 50;
export const DELAY_THRESHOLD_RANGE_MIN = { min: 5, max: 120, step: 5 } as const;

const followsSchema = z.object({
  /** Oldest first. */
  entries: z.array(followEntrySchema),
  defaultThresholdMin: z.int().min(DELAY_THRESHOLD_RANGE_MIN.min).max(DELAY_THRESHOLD_RANGE_MIN.max),
  /** The token under which the server may hold follows of this device. */
  registeredToken: z.object({ value: z.string(), environment: z.enum(['sandbox', 'production']) }).nullable(),
});

type Follows = z.infer<typeof followsSchema>;

const INITIAL_FOLLOWS: Follows = { entries: [], defaultThresholdMin: 15, registeredToken: null };

const damagedFollowsSchema = z.object({
  entries: z.array(followEntrySchema.nullable().catch(null)).transform(compact).catch([]),
  registeredToken: followsSchema.shape.registeredToken.catch(null),
});

export const useFollowStore = createPersistedStore<Follows>({
  key: 'follows',
  version: 1,
  schema: followsSchema,
  recover: (data) => ({ ...INITIAL_FOLLOWS, ...damagedFollowsSchema.safeParse(data).data }),
  initialState: INITIAL_FOLLOWS,
});

export function selectEntry({ entries }: Follows, subject: FollowSubject): FollowEntry | undefined {
  return entries.find((entry) => isFollowOf(entry, subject));
}

export function getEntries(): FollowEntry[] {
  return useFollowStore.getState().entries;
}

export function findEntry(followId: string): FollowEntry | undefined {
  return getEntries().find(({ follow }) => follow.id === followId);
}

/** Adds `entry`, or replaces the one with its id. Returns false when the list is full and lacks it. */
export function saveEntry(entry: FollowEntry): boolean {
  if (findEntry(entry.follow.id)) updateEntry(entry.follow.id, entry);
  else if (getEntries().length >= MAX_FOLLOW_COUNT) return false;
  else useFollowStore.setState({ entries: [...getEntries(), entry] });
  return true;
}

/** Does nothing when the follow has been removed. */
export function updateEntry(followId: string, changes: Partial<FollowEntry>): void {
  const entries = getEntries().map((entry) => (entry.follow.id === followId ? { ...entry, ...changes } : entry));
  useFollowStore.setState({ entries });
}

export function removeEntry(followId: string): void {
  useFollowStore.setState({ entries: getEntries().filter(({ follow }) => follow.id !== followId) });
}

/** Keeps the later of `state` and the stored state. */
export function adoptState(followId: string, state: FollowState | null | undefined): void {
  const follow = findEntry(followId)?.follow;
  if (!follow || !state) return;
  if (follow.state && Date.parse(follow.state.updatedAt) >= Date.parse(state.updatedAt)) return;
  updateEntry(followId, { follow: { ...follow, state } });
}

export function setDefaultThreshold(defaultThresholdMin: number): void {
  useFollowStore.setState({ defaultThresholdMin });
}
