import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

/** Fits the widest codes, so that whatever sits between two of them has the same width in every card. */
const MIN_WIDTH = 72;

/** Shows a dash for an airport that is not known. */
export function AirportCode({ icao, align }: { icao: string | null; align: 'left' | 'right' }): ReactElement {
  return (
    <Text
      variant="code"
      color={icao === null ? 'secondary' : 'foreground'}
      aria-hidden={icao === null}
      maxFontSizeMultiplier={1.4}
      style={{ minWidth: MIN_WIDTH, textAlign: align }}
    >
      {icao ?? '—'}
    </Text>
  );
}
