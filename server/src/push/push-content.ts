import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { PushMessage } from './push-sender.js';

const ALERT_LIFETIME_MS = hoursToMilliseconds(4);
const ACTIVITY_UPDATE_LIFETIME_MS = minutesToMilliseconds(30);
const ACTIVITY_END_LIFETIME_MS = hoursToMilliseconds(8);

/** A push without its recipient. */
export type PushContent = Omit<PushMessage, 'token' | 'environment'>;

interface Alert {
  title: string;
  body: string;
}

/** The name given to `createLiveActivity` of expo-widgets, and the props of that layout. */
interface Activity {
  name: string;
  props: { staleAtMs: number | null };
}

interface AlertOptions extends Alert {
  id: string;
  threadId: string;
  data: object;
}

export function buildAlert({ id, threadId, title, body, data }: AlertOptions, nowMs: number): PushContent {
  return {
    type: 'alert',
    priority: 10,
    collapseId: id,
    expiresAtMs: nowMs + ALERT_LIFETIME_MS,
    // expo-notifications reads custom data from the top-level `body` only.
    payload: { aps: { alert: { title, body }, sound: 'default', 'thread-id': threadId }, body: data },
  };
}

/** The attributes carry no `url`: it could not change later, so the layout applies the link of its props. */
export function buildActivityStart(activity: Activity, alert: Alert, nowMs: number): PushContent {
  return buildActivityPush(activity, nowMs, {
    event: 'start',
    'attributes-type': 'LiveActivityAttributes',
    attributes: {},
    'input-push-token': 1,
    alert,
  });
}

export function buildActivityUpdate(activity: Activity, priority: PushMessage['priority'], nowMs: number): PushContent {
  return { ...buildActivityPush(activity, nowMs, { event: 'update' }), priority };
}

export function buildActivityEnd(activity: Activity, dismissAtMs: number, nowMs: number): PushContent {
  const content = buildActivityPush(activity, nowMs, {
    event: 'end',
    'dismissal-date': millisecondsToSeconds(dismissAtMs),
  });
  return { ...content, expiresAtMs: nowMs + ACTIVITY_END_LIFETIME_MS };
}

function buildActivityPush({ name, props }: Activity, nowMs: number, eventFields: object): PushContent {
  const aps = {
    timestamp: millisecondsToSeconds(nowMs),
    // The Swift type that expo-widgets shares between all activities holds the props as a JSON string.
    'content-state': { name, props: JSON.stringify(props) },
    'stale-date': props.staleAtMs === null ? undefined : millisecondsToSeconds(props.staleAtMs),
    ...eventFields,
  };
  return {
    type: 'liveactivity',
    priority: 10,
    collapseId: null,
    expiresAtMs: nowMs + ACTIVITY_UPDATE_LIFETIME_MS,
    payload: { aps },
  };
}
