import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, type ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** An inline notice, such as a failure with its Retry. */
export function Banner({ message, icon: Icon = CircleAlert, color = 'warning', action }: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
      <View style={styles.content}>
        <Icon size={17} color={colors[color]} />
        <Text variant="support" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text style={styles.actionLabel}>{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.button,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  message: { flex: 1, fontFamily: FONTS.semibold },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  actionLabel: { fontFamily: FONTS.bold },
});
