import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getTint, type ColorName, type Colors } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'destructive' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { backgroundColor, contentColor } = getButtonColors(variant, colors);
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {Icon && !isLoading && <Icon size={18} color={colors[contentColor]} />}
      <Text variant="strong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function getButtonColors(
  variant: ButtonVariant,
  colors: Colors,
): { backgroundColor: string; contentColor: ColorName } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, contentColor: 'onAccent' };
    case 'secondary':
      return { backgroundColor: getTint(colors.secondary), contentColor: 'foreground' };
    case 'selected':
      return { backgroundColor: getTint(colors.accent), contentColor: 'accent' };
    case 'destructive':
      return { backgroundColor: getTint(colors.urgent), contentColor: 'urgent' };
    case 'plain':
      return { backgroundColor: 'transparent', contentColor: 'accent' };
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
