import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors, usePaletteName } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const paletteName = usePaletteName();
  return (
    <View style={[styles.field, style]}>
      <Search size={19} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={paletteName === 'dim' ? 'dark' : 'light'}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="secondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE + 2,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: FONTS.medium,
      fontSize: 16,
      color: colors.foreground,
    },
  }),
);
