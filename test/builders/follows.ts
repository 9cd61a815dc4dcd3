import { randomUUID } from 'node:crypto';
import { applyOptions, createEntry, type FollowOptions, type FollowSubject } from '@/lib/follows/followEntry';
import { getAircraftSubject } from '@/lib/follows/subjects';
import type { FollowNotification, FollowState } from '@/services/api/generated';
import { saveEntry } from '@/stores/follows/followStore';
import { buildAircraftDetail, buildAircraftPosition } from './traffic';

/** Stores a follow, by default of KL1002, that the server has not evaluated yet. Returns its id. */
export function seedFollow(
  options: FollowOptions,
  subject: FollowSubject = getAircraftSubject(buildAircraftPosition(), buildAircraftDetail()),
): string {
  const id = randomUUID();
  saveEntry(applyOptions(createEntry(subject, id, Date.now()), options));
  return id;
}

/** A higher `revision` is a later state. */
export function buildFollowState(revision: number): FollowState {
  return { updatedAt: new Date(Date.UTC(2027, 0, 10, 13, revision)).toISOString(), value: String(revision) };
}

export function buildNotification(followId: string, overrides: Partial<FollowNotification> = {}): FollowNotification {
  return {
    id: `${followId}.delay`,
    followId,
    kind: 'delay',
    title: 'KL1002 is delayed 20 min',
    body: 'Alerts can be delayed.',
    link: 'rampside://boards',
    ...overrides,
  };
}
