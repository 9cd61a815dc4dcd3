import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import type { RunwayRole } from '@/lib/wind/runwaySelection';
import type { RunwayWind } from '@/lib/wind/runwayWinds';
import type { Wind } from '@/lib/wind/wind';
import { describeRunwayWind, describeUndirectedWind } from '@/lib/wind/windText';
import { SPACING } from '@/theme/metrics';
import { LabelledTile } from '../LabelledTile';

const ROLE_CAPTIONS: Record<RunwayRole, string> = { arrival: 'Arr', departure: 'Dep', both: 'In use' };
const SPOKEN_ROLES: Record<RunwayRole, string> = {
  arrival: 'Arrival runway',
  departure: 'Departure runway',
  both: 'Runway in use',
};

function RunwayTile({ runway: { ident, role } }: { runway: RunwayWind }): ReactElement {
  return (
    <LabelledTile
      role="img"
      aria-label={`${role ? SPOKEN_ROLES[role] : 'Runway'} ${ident}`}
      value={ident}
      caption={role ? ROLE_CAPTIONS[role] : undefined}
      style={styles.tile}
    />
  );
}

function RunwayWindRow({
  runway,
  isWorst,
  isOld,
}: {
  runway: RunwayWind;
  isWorst: boolean;
  isOld: boolean;
}): ReactElement {
  const { title, detail, tailwind, oppositeEnd } = describeRunwayWind(runway, useUnits().speedUnit);
  return (
    <View accessible style={styles.row}>
      <RunwayTile runway={runway} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="value" color={isOld ? 'secondary' : isWorst ? 'warning' : 'foreground'} style={styles.title}>
            {title}
          </Text>
          {isWorst && <Pill label="Worst" color={isOld ? 'secondary' : 'warning'} />}
        </View>
        <Text variant="support">
          {`${detail} · `}
          <Text variant="support" color={runway.tailKt > 0 ? 'warning' : 'secondary'}>
            {tailwind}
          </Text>
        </Text>
        {oppositeEnd && <Text variant="support">{oppositeEnd}</Text>}
      </View>
    </View>
  );
}

interface RunwayWindRowsProps {
  wind: Wind;
  /** Largest crosswind first. */
  runwayWinds: RunwayWind[];
  isOld: boolean;
}

/** A wind without a direction is the same on every runway, so it is stated once. */
export function RunwayWindRows({ wind, runwayWinds, isOld }: RunwayWindRowsProps): ReactElement {
  const { speedUnit } = useUnits();
  if (wind.kind === 'directional') {
    const largestCrossKt = runwayWinds[0]?.crossKt;
    const hasSmallerCrosswind = runwayWinds.at(-1)?.crossKt !== largestCrossKt;
    return (
      <>
        {runwayWinds.map((runway, index) => (
          <RunwayWindRow
            key={index}
            runway={runway}
            isWorst={hasSmallerCrosswind && runway.crossKt === largestCrossKt}
            isOld={isOld}
          />
        ))}
      </>
    );
  }

  const { title, detail } = describeUndirectedWind(wind, speedUnit);
  return (
    <View accessible style={[styles.row, styles.wrappingRow]}>
      {runwayWinds.map((runway) => runway.role && <RunwayTile key={runway.ident} runway={runway} />)}
      <View style={styles.sharedTexts}>
        <Text variant="value" color={isOld ? 'secondary' : 'foreground'}>
          {title}
        </Text>
        <Text variant="support">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  tile: { minWidth: 54 },
  texts: { flex: 1 },
  sharedTexts: { flexGrow: 1, flexBasis: 170 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
