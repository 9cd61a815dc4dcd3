import notifee, { type Event } from 'react-native-notify-kit';

type EventListener = (event: Event) => void | Promise<void>;

const listeners = new Set<EventListener>();

async function dispatchEvent(event: Event): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(event)));
}

// The library takes a single background handler, and needs it before a headless task starts.
notifee.onBackgroundEvent(dispatchEvent);
notifee.onForegroundEvent(dispatchEvent);

/** Android only. Reports events in the foreground and in the background. Returns the function that unsubscribes. */
export function subscribeToNotifyKitEvents(listener: EventListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
