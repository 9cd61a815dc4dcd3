import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { getLimitSteps } from '@/lib/weather/limitSteps';
import { formatLimitValue, LIMIT_LABELS } from '@/lib/weather/limitText';
import { type LimitKind, personalLimitsSchema } from '@/lib/weather/personalLimits';
import { setLimit, useLimitsStore } from '@/stores/limitsStore';
import { SPACING } from '@/theme/metrics';

const COMPARISONS: Record<LimitKind, string> = {
  crosswindKt: 'Warn above',
  tailwindKt: 'Warn above',
  ceilingFt: 'Warn below',
  visibilityM: 'Warn below',
};

function LimitStepper({ kind, limit }: { kind: LimitKind; limit: number }): ReactElement {
  const units = useUnits();
  // A limit that was set in another unit lies between the steps of the current one.
  const values = union(getLimitSteps(kind, units.visibilityUnit).values, [limit]).sort(
    (first, second) => first - second,
  );
  return (
    <View style={styles.stepperRow}>
      <Text color="secondary">{COMPARISONS[kind]}</Text>
      <Stepper
        label={`${LIMIT_LABELS[kind].toLowerCase()} limit`}
        range={{ min: 0, max: values.length - 1, step: 1 }}
        value={values.indexOf(limit)}
        formatValue={() => formatLimitValue(kind, limit, units)}
        onChange={(index) => setLimit(kind, values[index] ?? limit)}
      />
    </View>
  );
}

function LimitRow({ kind }: { kind: LimitKind }): ReactElement {
  const { initialValue } = getLimitSteps(kind, useUnits().visibilityUnit);
  const limit = useLimitsStore((limits) => limits[kind]);
  return (
    <View>
      <SwitchRow
        title={`${LIMIT_LABELS[kind]} limit`}
        value={limit !== null}
        onChange={(isOn) => setLimit(kind, isOn ? initialValue : null)}
      />
      {limit !== null && <LimitStepper kind={kind} limit={limit} />}
    </View>
  );
}

export function LimitsSection(): ReactElement {
  return (
    <>
      <SectionLabel>Personal limits</SectionLabel>
      <RowGroup>
        {personalLimitsSchema.keyof().options.map((kind) => (
          <LimitRow key={kind} kind={kind} />
        ))}
      </RowGroup>
      <Text variant="support" style={styles.note}>
        Airports show where a report or forecast exceeds a limit, gusts included. This is an unofficial estimate, and a
        missing report raises no warning.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  stepperRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  note: { paddingHorizontal: SPACING.xs },
});
