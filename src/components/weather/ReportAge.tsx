import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
    <Text variant="caption" color={time.isOld ? 'warning' : 'secondary'} style={styles.age}>
      {prefix ? `${prefix} · ${age}` : age}
    </Text>
  );
}

const styles = StyleSheet.create({ age: { maxWidth: '100%' } });
