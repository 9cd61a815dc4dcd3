import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { MetarSummary } from '@/lib/weather/weatherSummary';
import { getCategoryColor } from '@/theme/categoryColors';

export function CategoryPill({ metar }: { metar: MetarSummary | null }): ReactElement {
  if (metar === null) return <Pill label="No METAR" />;
  const label = metar.category ?? 'Unknown';
  return <Pill label={metar.isOld ? `${label} · old` : label} color={getCategoryColor(metar.category, metar.isOld)} />;
}
