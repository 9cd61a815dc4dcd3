import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/themeContext';

interface ScreenProps {
  /** True for a tab's screen, where the tab bar already clears the status bar. */
  isBelowTabBar?: boolean;
  children: ReactNode;
}

/** Clears the top and side insets. Scrolling content clears the bottom one with `useScrollContentStyle`. */
export function Screen({ isBelowTabBar = false, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const colors = useColors();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: isBelowTabBar ? 0 : top,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: colors.background,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
