import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { ATIS_SOURCE_LABELS } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';

export function AtisSourceBadge({ source }: { source: AtisReport['source'] }): ReactElement {
  return <Pill label={ATIS_SOURCE_LABELS[source]} color={source === 'official' ? 'accent' : 'secondary'} />;
}
