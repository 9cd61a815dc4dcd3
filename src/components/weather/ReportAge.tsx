import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { formatReportAge } from '@/lib/weather/reportAgeText';
import type { ReportTime } from '@/lib/weather/staleness';

interface ReportAgeProps {
  time: ReportTime;
  nowMs: number;
  /** Precedes the age, such as "12:55Z" or "METAR". */
  prefix?: string;
}

export function ReportAge({ time, nowMs, prefix }: ReportAgeProps): ReactElement {
  const age = formatReportAge(time, nowMs);
  return (
    <Text variant="caption" color={time.isOld ? 'warning' : 'secondary'}>
      {prefix ? `${prefix} · ${age}` : age}
    </Text>
  );
}
