import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/app/BrandMark';
import { DisclaimerList } from '@/components/app/Disclaimer';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/stores/settingsStore';
import { SPACING } from '@/theme/metrics';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <BrandMark size={84} />
          <Text variant="title" role="heading" style={styles.centered}>
            Welcome to Rampside
          </Text>
          <Text color="secondary" style={styles.centered}>
            ATIS, runway winds and live flights.{'\n'}No account, no ads, no tracking.
          </Text>
        </View>
        <DisclaimerList />
        <Button label="I understand" onPress={() => updateSettings({ hasAcknowledgedDisclaimer: true })} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 460, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xl },
  introduction: { alignItems: 'center', gap: SPACING.md },
  centered: { textAlign: 'center' },
});
