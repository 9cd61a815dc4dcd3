import Trash from 'lucide-react-native/icons/trash';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getTint } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A shorter swipe springs back. */
const DELETE_THRESHOLD = 96;
const SPRING_OPTIONS = { mass: 1, damping: 50, stiffness: 600, energyThreshold: 1e-4 };

const IsDisplacedContext = createContext(false);

interface SwipeToDeleteProps {
  /** Shown behind the row, such as "Remove". */
  label: string;
  /** Called once the row has left the screen. The caller also offers it as an accessibility action. */
  onDelete: () => void;
  children: ReactNode;
}

interface DeleteBackdropProps {
  label: string;
  offsetX: SharedValue<number>;
  onDisplacedChange: (isDisplaced: boolean) => void;
}

function DeleteBackdrop({ label, offsetX, onDisplacedChange }: DeleteBackdropProps): ReactElement {
  const colors = useColors();
  useAnimatedReaction(
    () => offsetX.get() < -1,
    (isDisplaced, wasDisplaced) => {
      if (isDisplaced !== (wasDisplaced ?? false)) scheduleOnRN(onDisplacedChange, isDisplaced);
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, -offsetX.get() / DELETE_THRESHOLD) }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, { backgroundColor: getTint(colors.urgent) }, fadeStyle]}>
      <Trash size={20} color={colors.urgent} />
      <Text variant="caption" color="urgent">
        {label}
      </Text>
    </Animated.View>
  );
}

export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isDisplaced, setIsDisplaced] = useState(false);
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      containerStyle={styles.container}
      renderRightActions={(_progress, offsetX) => (
        <DeleteBackdrop label={label} offsetX={offsetX} onDisplacedChange={setIsDisplaced} />
      )}
      onSwipeableOpen={() => onDelete()}
    >
      <IsDisplacedContext value={isDisplaced}>{children}</IsDisplacedContext>
    </Swipeable>
  );
}

/** The button of a `SwipeToDelete` row. With a mouse, the release of a swipe would press a plain `Touchable`. */
export function SwipeRowTouchable({ onPress, ...props }: TouchableProps): ReactElement {
  const isDisplaced = useContext(IsDisplacedContext);
  return <Touchable onPress={isDisplaced ? undefined : onPress} {...props} />;
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
