import Diff from 'lucide-react-native/icons/diff';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAtisHistory } from '@/hooks/useAtisHistory';
import { useAtisReading } from '@/hooks/useAtisReading';
import { formatZuluTime } from '@/lib/format/time';
import { type AtisSequence, formatAtisName, getAtisSequence } from '@/lib/weather/atisReports';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import type { AtisReport } from '@/services/api/generated';
import { isAtisUnread, useAtisReadStore } from '@/stores/atisReadStore';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { AtisSourceBadge } from '../AtisSourceBadge';
import { MissingReport } from '../MissingReport';
import { ReportAge } from '../ReportAge';
import { AtisActions } from './AtisActions';
import { AtisHistorySheet } from './AtisHistorySheet';
import { AtisText } from './AtisText';

function AtisBody({ report, history }: { report: AtisReport; history: AtisReport[] }): ReactElement {
  const colors = useColors();
  const changes = useAtisReading(report, history);
  return (
    <>
      {changes && (
        <View aria-live="polite" style={styles.changes}>
          <Diff size={15} color={colors.accent} style={styles.changesIcon} />
          <Text variant="support" color="foreground" style={styles.changesText}>
            {changes.summary}
          </Text>
        </View>
      )}
      <AtisText lines={report.lines} changes={changes} />
    </>
  );
}

interface AtisCardProps {
  summary: WeatherSummary;
  isFeedUnreachable: boolean;
}

export function AtisCard({
  summary: { airport, atis, missingAtisText, nowMs },
  isFeedUnreachable,
}: AtisCardProps): ReactElement {
  const history = useAtisHistory(airport.icao);
  const readState = useAtisReadStore();
  const [sequence, setSequence] = useState<AtisSequence>('arrival');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const selected = atis.find(({ report }) => getAtisSequence(report) === sequence) ?? atis[0];
  const historySheet = (
    <AtisHistorySheet history={history} nowMs={nowMs} isOpen={isHistoryOpen} onClose={() => setIsHistoryOpen(false)} />
  );

  if (selected === undefined) {
    return (
      <Card title="ATIS">
        <MissingReport
          title={missingAtisText ?? ''}
          explanation={
            isFeedUnreachable
              ? 'There may be one that cannot be fetched right now. Pull down to try again.'
              : 'No feed has a digital copy for this airport right now.'
          }
          color={isFeedUnreachable ? 'warning' : 'foreground'}
        />
        {history.length > 0 && (
          <Button label="Earlier letters" icon={History} variant="secondary" onPress={() => setIsHistoryOpen(true)} />
        )}
        {historySheet}
      </Card>
    );
  }

  const options = atis.map(({ report, isOld }) => {
    const isUnread = report !== selected.report && isAtisUnread(readState, report);
    const status = isOld ? ' · old' : isUnread ? ' · new' : '';
    return { value: getAtisSequence(report), label: `${formatAtisName(report)}${status}` };
  });
  return (
    <Card
      title="ATIS"
      accessory={
        <>
          <AtisSourceBadge source={selected.report.source} />
          <ReportAge time={selected} nowMs={nowMs} prefix={formatZuluTime(selected.reportedAtMs)} />
        </>
      }
    >
      {atis.length > 1 ? (
        <SegmentedControl label="ATIS report" options={options} value={sequence} onChange={setSequence} />
      ) : (
        <Text variant="value">{formatAtisName(selected.report)}</Text>
      )}
      <AtisBody report={selected.report} history={history} />
      <AtisActions report={selected.report}>
        <IconButton icon={History} label="Earlier letters" variant="plain" onPress={() => setIsHistoryOpen(true)} />
      </AtisActions>
      {historySheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', gap: SPACING.sm },
  changesIcon: { marginTop: 2 },
  changesText: { flex: 1 },
});
