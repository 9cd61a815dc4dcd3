import type { LockScreen } from './lockScreen';

/** Implemented once for each platform, because react-native-notify-kit is not linked on iOS. Call it once. */
export function createPhoneLockScreen(): LockScreen;
