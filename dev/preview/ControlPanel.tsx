import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { HAS_LIVE_FEEDS } from '../devServer';
import { AlertControls } from './AlertControls';
import { LocationControl } from './LocationControl';
import { ScenarioControls } from './ScenarioControls';

interface ControlPanelProps {
  style: StyleProp<ViewStyle>;
  /** Shown above the controls. */
  children: ReactNode;
}

export function ControlPanel({ style, children }: ControlPanelProps): ReactElement {
  return (
    <ScrollView style={style} contentContainerStyle={styles.content}>
      {children}
      <Text variant="code" role="heading">
        Preview controls
      </Text>
      {!HAS_LIVE_FEEDS && <ScenarioControls />}
      <LocationControl />
      <AlertControls />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: SPACING.lg, padding: SPACING.lg },
});
