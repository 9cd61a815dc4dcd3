import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isOpen`, Android's back gesture calls `onClose` and does not leave the screen. */
export function useBackToClose(isOpen: boolean, onClose: () => void): void {
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
}
