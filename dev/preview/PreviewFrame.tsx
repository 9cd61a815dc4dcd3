import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectedPalette } from '@/hooks/useSelectedPalette';
import { PALETTES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { PaletteContext } from '@/theme/themeContext';
import { HAS_LIVE_FEEDS } from '../devServer';
import { LockScreenPreview } from '../lockScreen/LockScreenPreview';
import { ControlPanel } from './ControlPanel';

/** Wider than a tablet in landscape, which shows the app alone. */
const MIN_FRAMED_WINDOW_WIDTH = 1260;
const BEZEL_WIDTH = 10;
const DEVICE_SIZES = { phone: { width: 390, height: 864 }, tablet: { width: 820, height: 1000 } };
const DEVICE_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'tablet', label: 'Tablet' },
] as const;

/** Shows the app in a device outline beside the controls, or alone with a marker that opens them. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const [device, setDevice] = useState<keyof typeof DEVICE_SIZES>('phone');
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const paletteName = useSelectedPalette();
  const colors = PALETTES[paletteName];
  const hasLockScreenColumn = isFramed && device === 'phone';
  const lockScreen = <LockScreenPreview onOpenLink={() => setIsPanelOpen(false)} />;

  return (
    <PaletteContext value={paletteName}>
      <View style={[styles.window, isFramed && styles.framedWindow, { backgroundColor: colors.muted }]}>
        <View style={isFramed ? [styles.device, DEVICE_SIZES[device]] : styles.fill}>
          <View style={styles.fill}>
            {children}
            {isPanelOpen && !isFramed && (
              <ControlPanel style={[styles.overlay, { backgroundColor: colors.background }]}>{lockScreen}</ControlPanel>
            )}
          </View>
          <Touchable
            aria-expanded={isFramed || isPanelOpen}
            style={styles.marker}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          >
            <Text variant="caption">{HAS_LIVE_FEEDS ? 'Live feeds, simulated phone' : 'Simulated data'}</Text>
          </Touchable>
        </View>
        {hasLockScreenColumn && <View style={[styles.device, DEVICE_SIZES.phone]}>{lockScreen}</View>}
        {isFramed && (
          <ControlPanel style={styles.sidePanel}>
            <SegmentedControl label="Device" options={DEVICE_OPTIONS} value={device} onChange={setDevice} />
            {!hasLockScreenColumn && lockScreen}
          </ControlPanel>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  framedWindow: { gap: SPACING.lg, padding: SPACING.lg },
  fill: { flex: 1 },
  device: {
    boxSizing: 'content-box',
    maxHeight: '97%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: BEZEL_WIDTH,
    borderRadius: 40,
    borderColor: PALETTES.dim.border,
  },
  overlay: { position: 'absolute', inset: 0, paddingTop: initialWindowMetrics?.insets.top },
  sidePanel: { maxWidth: 440 },
  marker: { alignItems: 'center', paddingTop: 3, paddingBottom: 3 + (initialWindowMetrics?.insets.bottom ?? 0) },
});
