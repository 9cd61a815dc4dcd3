import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import { formatDistance } from '@/lib/format/units';
import { MAP_RADIUS_RANGE_NM, updateSettings, useSettingsStore } from '@/stores/settingsStore';

export function MapSection(): ReactElement {
  const radiusNm = useSettingsStore((settings) => settings.mapRadiusNm);
  return (
    <>
      <SectionLabel>Map</SectionLabel>
      <RowGroup>
        <ListRow title="Traffic radius" description="Around the map’s centre">
          <Stepper
            label="traffic radius"
            range={MAP_RADIUS_RANGE_NM}
            value={radiusNm}
            formatValue={formatDistance}
            onChange={(mapRadiusNm) => updateSettings({ mapRadiusNm })}
          />
        </ListRow>
      </RowGroup>
    </>
  );
}
