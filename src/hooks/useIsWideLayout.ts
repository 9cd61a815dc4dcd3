import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_WIDE_LAYOUT_WIDTH = 740;

/** Whether the app's window, which split view narrows, has room for a list beside its detail. */
export function useIsWideLayout(): boolean {
  return useSafeAreaFrame().width >= MIN_WIDE_LAYOUT_WIDTH;
}
