import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { getButtonColors, type ButtonVariant } from './Button';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'secondary',
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { backgroundColor, contentColor } = getButtonColors(variant, colors);
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...props}>
      <Icon size={20} color={colors[color ?? contentColor]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
