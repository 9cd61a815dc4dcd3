import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ATIS_PROVIDER_CREDITS } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { SPACING } from '@/theme/metrics';

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast({ message: isCopied ? 'ATIS copied' : 'Could not copy the ATIS' });
}

async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch(() => showToast({ message: 'Could not share the ATIS' }));
}

/** The provider's credit beside Copy, Share and any further buttons. */
export function AtisActions({ report, children }: { report: AtisReport; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" style={styles.credit}>
        {ATIS_PROVIDER_CREDITS[report.provider]}
      </Text>
      <View style={styles.buttons}>
        {children}
        <IconButton icon={Copy} label="Copy ATIS" variant="plain" onPress={() => copyText(report.text)} />
        <IconButton icon={ShareIcon} label="Share ATIS" variant="plain" onPress={() => shareText(report.text)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  credit: { flex: 1 },
  buttons: { flexDirection: 'row', marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
