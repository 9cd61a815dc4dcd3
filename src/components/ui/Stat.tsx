import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  detail?: string | null;
  color?: ColorName;
  /** Replaces the visible text for screen readers. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled value, such as "CEILING / 2,200 ft / Broken". */
export function Stat({ label, value, detail, color, spokenLabel, style }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={spokenLabel} style={[styles.stat, style]}>
      <Text variant="label">{label}</Text>
      <Text variant="value" color={color}>
        {value}
      </Text>
      {detail ? <Text variant="support">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { gap: 1 } });
