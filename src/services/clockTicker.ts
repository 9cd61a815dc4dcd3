import { AppState } from 'react-native';
import { SECOND_MS } from '@/lib/format/time';
import { getNowMs } from '@/stores/clockStore';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// Timers do not run in the background, so the first frame after it needs a tick of its own.
AppState.addEventListener('change', (state) => {
  if (state === 'active') emitTick();
});

/** Calls `listener` at the start of every second. One timer serves all listeners. */
export function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) scheduleTick();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

function emitTick(): void {
  listeners.forEach((listener) => listener());
  if (listeners.size > 0) scheduleTick();
}

function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(emitTick, SECOND_MS - (getNowMs() % SECOND_MS));
}
