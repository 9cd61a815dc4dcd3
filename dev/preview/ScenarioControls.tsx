import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { scenarioClient } from '../devServer';
import { SCENARIO_GROUPS, type Scenario } from './scenarios';

export function ScenarioControls(): ReactElement {
  const [status, setStatus] = useState('Changes show at the app’s next refresh.');

  async function runScenario({ label, request }: Scenario): Promise<void> {
    try {
      await scenarioClient.request(request);
      setStatus(`Applied “${label}”. It shows at the app’s next refresh.`);
    } catch (error) {
      setStatus(`“${label}” failed: ${String(error)}`);
    }
  }

  return (
    <>
      <Text variant="support" aria-live="polite">
        {status}
      </Text>
      {SCENARIO_GROUPS.map(({ title, scenarios }) => (
        <View key={title} style={styles.group}>
          <Text variant="label">{title}</Text>
          <View style={styles.buttons}>
            {scenarios.map((scenario) => (
              <Button
                key={scenario.label}
                variant="secondary"
                label={scenario.label}
                onPress={() => void runScenario(scenario)}
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
