import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToAppState(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
