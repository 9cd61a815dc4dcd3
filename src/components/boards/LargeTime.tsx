import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabularText, Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';

/** The most at which "+00:00 late" fits a card on a 320 pt screen. */
const MAX_FONT_SCALE = 1.2;

interface LargeTimeProps {
  label: string;
  value: string;
  color: ColorName;
  role?: 'timer';
}

export function LargeTime({ label, value, color, role }: LargeTimeProps): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="label">{label}</Text>
      <TabularText role={role} variant="countdown" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </TabularText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { flexShrink: 1 } });
