import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { AtisChanges } from '@/lib/weather/atisChanges';
import { splitTextByRanges } from '@/lib/weather/textSegments';
import type { AtisFact, AtisLine, AtisSpan } from '@/services/api/generated';
import { type ColorName, getTint } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

const SPAN_COLORS: Record<AtisSpan['kind'], ColorName> = {
  activeRunway: 'accent',
  closure: 'urgent',
  windShear: 'warning',
  lowVisibility: 'warning',
  poorBraking: 'warning',
  lowConditionCode: 'warning',
};

function AtisSentence({ line, newFacts }: { line: AtisLine; newFacts: AtisFact[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isChanged = newFacts.length > 0;
  return (
    <View>
      {isChanged && <View role="img" accessible aria-label="Changed" style={styles.changeBar} />}
      <Text variant="mono" selectable>
        {splitTextByRanges<AtisSpan | AtisFact>(line.text, [...line.spans, ...newFacts]).map(
          ({ start, text, ranges }) => {
            if (ranges.length === 0) return text;
            const span = ranges.find((range) => 'kind' in range);
            const color = span ? SPAN_COLORS[span.kind] : 'foreground';
            const isNew = ranges.some((range) => 'topic' in range);
            return (
              <Text
                key={start}
                variant="mono"
                color={color}
                style={[{ backgroundColor: getTint(colors[span ? color : 'accent']) }, isNew && styles.newFact]}
              >
                {text}
              </Text>
            );
          },
        )}
      </Text>
    </View>
  );
}

/** One sentence a line. Spans are coloured; what is new in `changes` is underlined and has a bar in the margin. */
export function AtisText({ lines, changes }: { lines: AtisLine[]; changes: AtisChanges | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <AtisSentence key={index} line={line} newFacts={changes?.newFactsByLine[index] ?? []} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    lines: { gap: SPACING.xs + 1 },
    changeBar: {
      position: 'absolute',
      top: 3,
      bottom: 3,
      left: -SPACING.sm - 1,
      width: 3,
      borderRadius: 2,
      backgroundColor: colors.accent,
    },
    newFact: { textDecorationLine: 'underline', textDecorationColor: colors.accent },
  }),
);
