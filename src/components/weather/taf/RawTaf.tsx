import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { TafHour } from '@/lib/weather/tafHours';
import { breakTafLines } from '@/lib/weather/tafLines';
import { splitTextByRanges } from '@/lib/weather/textSegments';
import type { TafReport } from '@/services/api/generated';
import { getTint } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';

interface RawTafProps {
  taf: TafReport;
  isValid: boolean;
  /** Its groups are highlighted. */
  selectedHour: TafHour | null;
}

export function RawTaf({ taf, isValid, selectedHour }: RawTafProps): ReactElement {
  const colors = useColors();
  const forecasts = selectedHour ? [selectedHour.prevailing, ...selectedHour.changes] : [];
  const segments = splitTextByRanges(
    breakTafLines(taf),
    forecasts.flatMap((forecast) => forecast.rawRanges),
  );
  return (
    <Text variant="mono" color={isValid && !selectedHour ? 'foreground' : 'secondary'} selectable>
      {segments.map(({ start, text, ranges }) =>
        ranges.length === 0 ? (
          text
        ) : (
          <Text key={start} variant="mono" style={{ backgroundColor: getTint(colors.accent, 0.2) }}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
