import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabularText, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { getCountdown } from '@/lib/boards/countdown';
import { SECOND_MS } from '@/lib/format/time';

/** The only part of a focus card that renders every second. */
export function CountdownText({ tobt, tsat }: { tobt: string; tsat: string | null }): ReactElement {
  const { text, state, note } = getCountdown({ tobt, tsat }, useNow(SECOND_MS));
  return (
    <View style={styles.block}>
      <Text variant="label" color={note ? 'foreground' : 'secondary'}>
        {note ?? (state === 'late' ? 'Past TOBT' : 'Time to TOBT')}
      </Text>
      <TabularText
        role="timer"
        variant="countdown"
        color={state === 'normal' ? 'foreground' : 'urgent'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </TabularText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { flexShrink: 1 } });
