import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { getCountdown } from '@/lib/boards/countdown';
import { SECOND_MS } from '@/lib/format/time';
import { LargeTime } from './LargeTime';

/** The only part of a focus card that renders every second. */
export function CountdownText({ tobt, tsat }: { tobt: string; tsat: string | null }): ReactElement {
  const { text, state, note } = getCountdown({ tobt, tsat }, useNow(SECOND_MS));
  const label = note ?? (state === 'late' ? 'Past TOBT' : 'Time to TOBT');
  return <LargeTime role="timer" label={label} value={text} color={state === 'normal' ? 'foreground' : 'urgent'} />;
}
