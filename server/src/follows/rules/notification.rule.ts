import { sortBy, uniqBy } from 'es-toolkit';
import type { FollowEvent } from '../evaluation-state.js';
import { type FollowNotification, notificationKindSchema } from '../follow.schema.js';

const DELAY_CAVEAT = 'Alerts can be delayed.';

/** Orders events by importance. A new event supersedes an undelivered one of its kind, and the end voids a delay. */
export function mergeEvents(
  newEvents: FollowEvent[],
  undeliveredEvents: FollowEvent[],
  isEnded: boolean,
): FollowEvent[] {
  const events = uniqBy([...newEvents, ...undeliveredEvents], ({ kind }) => kind);
  const currentEvents = events.filter(({ kind }) => !isEnded || kind !== 'delay');
  return sortBy(currentEvents, [({ kind }) => notificationKindSchema.options.indexOf(kind)]);
}

interface NotificationSource {
  followId: string;
  boardFlightId: string | null;
  link: string;
}

/**
 * Combines `events`, most important first, into one notification. Its `id` uses `boardFlightId` where there is one, so
 * that a slot follow and a flight follow of the same flight show one notification of an event.
 */
export function buildNotification(
  events: FollowEvent[],
  { followId, boardFlightId, link }: NotificationSource,
): FollowNotification | null {
  const [mainEvent] = events;
  if (!mainEvent) return null;

  const sentences = events.map(({ sentence }) => sentence);
  if (events.some(({ kind }) => kind === 'delay')) sentences.push(DELAY_CAVEAT);
  const { kind, title } = mainEvent;
  return { id: `${boardFlightId ?? followId}.${kind}`, followId, kind, title, body: sentences.join(' '), link };
}
