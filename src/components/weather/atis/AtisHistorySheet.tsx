import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAge, formatZuluTime } from '@/lib/format/time';
import { compareAtis } from '@/lib/weather/atisChanges';
import { formatAtisName, getAtisId, getAtisSequence } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { AtisActions } from './AtisActions';
import { AtisText } from './AtisText';

interface HistoryEntryProps {
  report: AtisReport;
  previous: AtisReport | undefined;
  isSuperseded: boolean;
  nowMs: number;
}

function HistoryEntry({ report, previous, isSuperseded, nowMs }: HistoryEntryProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = previous ? compareAtis(previous, report) : null;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <Divider />
      <Touchable aria-expanded={isExpanded} style={styles.row} onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="strong">{formatAtisName(report)}</Text>
            <Pill label={isSuperseded ? 'Superseded' : 'Latest'} color={isSuperseded ? 'secondary' : 'accent'} />
          </View>
          <Text variant="support">{`${formatZuluTime(report.issuedAt)} · ${formatAge(nowMs - Date.parse(report.issuedAt))}`}</Text>
          {changes && <Text variant="support">{changes.summary}</Text>}
        </View>
        <Chevron size={18} color={colors.secondary} />
      </Touchable>
      {isExpanded && <AtisText lines={report.lines} changes={changes} />}
      {isExpanded && <AtisActions report={report} />}
    </>
  );
}

interface AtisHistorySheetProps {
  /** Newest first. */
  history: AtisReport[];
  nowMs: number;
  isOpen: boolean;
  onClose: () => void;
}

export function AtisHistorySheet({ history, nowMs, isOpen, onClose }: AtisHistorySheetProps): ReactElement {
  return (
    <Sheet title="Earlier letters" isOpen={isOpen} onClose={onClose}>
      <Text variant="support">
        {history.length > 0
          ? 'The letters that this device received in the last 24 hours.'
          : 'This device has received no letter that was issued in the last 24 hours.'}
      </Text>
      {history.map((report, index) => {
        const isSameSequence = (other: AtisReport): boolean => getAtisSequence(other) === getAtisSequence(report);
        return (
          <HistoryEntry
            key={getAtisId(report)}
            report={report}
            previous={history.slice(index + 1).find(isSameSequence)}
            isSuperseded={history.slice(0, index).some(isSameSequence)}
            nowMs={nowMs}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
