import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Settings2 from 'lucide-react-native/icons/settings-2';
import TowerControl from 'lucide-react-native/icons/tower-control';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';
import type { TabParamList } from './routes';

const TABS: readonly { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Airports', icon: TowerControl },
  { name: 'Map', icon: MapIcon },
  { name: 'History', icon: History },
  { name: 'Settings', icon: Settings2 },
];

export function TopTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {TABS.map(({ name, icon: Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isWideLayout && styles.wideTab]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon size={21} color={colors[color]} />
            <Text
              variant={isWideLayout ? 'strong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: { flex: 1, maxWidth: 160, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
    wideTab: { flexDirection: 'row', gap: SPACING.sm },
    indicator: {
      position: 'absolute',
      bottom: -1,
      left: '28%',
      right: '28%',
      height: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
  }),
);
