import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
  /** A control or value at the trailing edge. */
  children?: ReactNode;
}

export function ListRow({ title, description, icon: Icon, color, onPress, children }: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={20} color={colors[color ?? 'accent']} />}
      <View style={styles.body}>
        <View style={[styles.texts, description ? styles.wrappingTexts : null]}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {description ? <Text variant="support">{description}</Text> : null}
        </View>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      {content}
      <ChevronRight size={18} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  // A description wraps beside the control. The control moves below it only when less than this width remains.
  wrappingTexts: { flexBasis: 144 },
});
