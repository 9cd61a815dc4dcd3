import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/metrics';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { createThemedStyles } from '@/theme/themeContext';

import { AircraftDetails, type AircraftDetailsProps } from './AircraftDetails';

interface AircraftSheetProps extends AircraftDetailsProps {
  maxHeight: number;
  onHeightChange: (height: number) => void;
}

const HANDLE_HEIGHT = 14;

// The library's handle and background are announced as sliders; the Close button serves screen readers instead.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

/** As tall as its content, up to `maxHeight`. The map above it stays usable, and a drag down closes it. */
export function AircraftSheet({ maxHeight, onHeightChange, ...detailsProps }: AircraftSheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      accessibilityRole="summary"
      accessibilityLabel="Selected aircraft"
      maxDynamicContentSize={maxHeight}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onClose={detailsProps.onClose}
    >
      <BottomSheetScrollView>
        <View
          style={[styles.content, { paddingBottom: Math.max(bottom, SPACING.lg) }]}
          onLayout={({ nativeEvent }) => onHeightChange(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))}
        >
          <AircraftDetails {...detailsProps} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: 0,
      marginHorizontal: -1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: MAP_CONTROL_SHADOW,
    },
    handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
    grip: { width: 36, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  }),
);
