import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { noop } from 'es-toolkit';

/** For pinning, following and dropping a dragged card. Devices without a haptic engine reject the call. */
export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

/** For a changed selection. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}
