import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { formatAge, formatZuluTime } from '@/lib/format/time';
import { describeOutlook } from '@/lib/weather/forecastText';
import type { Exceedance } from '@/lib/weather/personalLimits';
import { getTafStatus, type TafHour } from '@/lib/weather/tafHours';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import type { TafReport } from '@/services/api/generated';
import { LimitWarnings } from '../LimitWarnings';
import { MissingReport } from '../MissingReport';
import { ReportAge } from '../ReportAge';
import { RawTaf } from './RawTaf';
import { TafHourPanel } from './TafHourPanel';
import { TafTimeline } from './TafTimeline';

interface TafCardProps {
  taf: TafReport | null;
  summary: WeatherSummary;
  exceedancesByHour: Exceedance[][];
  /** Those of the selected hour, or else the first of each kind. */
  exceedances: Exceedance[];
  selectedHour: TafHour | null;
  onSelectHour: (hour: TafHour | null) => void;
}

export function TafCard({
  taf,
  summary,
  exceedancesByHour,
  exceedances,
  selectedHour,
  onSelectHour,
}: TafCardProps): ReactElement {
  const { tafHours, nowMs } = summary;
  if (taf === null) {
    return (
      <Card role="region" aria-label="TAF" title="TAF">
        <MissingReport title="No TAF" explanation="No forecast has been received for this airport." />
      </Card>
    );
  }

  const status = getTafStatus(taf, nowMs);
  const issuedAge = taf.issuedAt && (
    <ReportAge
      time={{ reportedAtMs: Date.parse(taf.issuedAt), isOld: status === 'expired' }}
      nowMs={nowMs}
      prefix={`Issued ${formatZuluTime(taf.issuedAt)}`}
    />
  );
  return (
    <Card role="region" aria-label="TAF" title="TAF" accessory={issuedAge}>
      {status === 'cancelled' && (
        <MissingReport title="Cancelled" explanation="This forecast was withdrawn." color="warning" />
      )}
      {status === 'expired' && (
        <MissingReport
          title="Expired"
          explanation={`This forecast ended ${formatAge(nowMs - Date.parse(taf.validTo))}.`}
          color="warning"
        />
      )}
      {tafHours.length > 0 && (
        <TafTimeline
          hours={tafHours}
          exceedancesByHour={exceedancesByHour}
          selectedHour={selectedHour}
          onSelect={onSelectHour}
        />
      )}
      {selectedHour && <TafHourPanel hour={selectedHour} summary={summary} onSelect={onSelectHour} />}
      {!selectedHour && tafHours.length > 0 && (
        <View>
          <Text variant="strong">{describeOutlook(tafHours)}</Text>
          <Text variant="support">Tap an hour for its conditions and runway wind.</Text>
        </View>
      )}
      <LimitWarnings exceedances={exceedances} nowMs={nowMs} isSingleHour={selectedHour !== null} />
      <Divider />
      <RawTaf taf={taf} isValid={status === 'valid'} selectedHour={selectedHour} />
    </Card>
  );
}
