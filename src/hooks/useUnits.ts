import { pick } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';
import type { Units } from '@/lib/format/units';
import { useSettingsStore } from '@/stores/settingsStore';

export function useUnits(): Units {
  return useSettingsStore(
    useShallow((settings) => pick(settings, ['speedUnit', 'altUnit', 'pressureUnit', 'visibilityUnit'])),
  );
}
