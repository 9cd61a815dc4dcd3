import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const THEME_OPTIONS = [
  { value: 'dim', label: 'Dim' },
  { value: 'bright', label: 'Bright' },
  { value: 'system', label: 'System' },
] as const;

export function AppearanceSection(): ReactElement {
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <>
      <SectionLabel>Theme</SectionLabel>
      <Card>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={selectedTheme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Card>
    </>
  );
}
