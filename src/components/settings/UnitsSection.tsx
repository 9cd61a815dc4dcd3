import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUnits } from '@/hooks/useUnits';
import { ALTITUDE_UNITS, PRESSURE_UNITS, SPEED_UNITS, UNIT_LABELS, VISIBILITY_UNITS } from '@/lib/format/units';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const UNIT_SETTINGS = [
  { key: 'speedUnit', title: 'Speed', choices: SPEED_UNITS },
  { key: 'altUnit', title: 'Altitude', choices: ALTITUDE_UNITS },
  { key: 'pressureUnit', title: 'Pressure', choices: PRESSURE_UNITS },
  { key: 'visibilityUnit', title: 'Visibility', choices: VISIBILITY_UNITS },
] as const;

export function UnitsSection(): ReactElement {
  const units = useUnits();
  const isAutoMag = useSettingsStore((settings) => settings.autoMag);
  return (
    <>
      <SectionLabel>Wind and units</SectionLabel>
      <RowGroup>
        <SwitchRow
          title="Automatic magnetic wind"
          description="Show °M where the variation is over 10°"
          value={isAutoMag}
          onChange={(autoMag) => updateSettings({ autoMag })}
        />
        {UNIT_SETTINGS.map(({ key, title, choices }) => (
          <ListRow key={key} title={title}>
            <SegmentedControl
              label={title}
              options={choices.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }))}
              value={units[key]}
              onChange={(unit) => updateSettings({ [key]: unit })}
            />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
