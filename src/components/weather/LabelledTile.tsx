import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

const MAX_FONT_SCALE = 1.4;

interface LabelledTileProps extends ViewProps {
  value: string;
  caption?: string;
  color?: ColorName;
}

/** An ATIS letter or a runway designator above its role. */
export function LabelledTile({ value, caption, color, children, style, ...props }: LabelledTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]} {...props}>
      <Text variant="value" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
      {caption ? (
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs + 2,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.muted,
    },
    caption: { fontSize: 9.5, lineHeight: 12, letterSpacing: 0.4 },
  }),
);
