import Radio from 'lucide-react-native/icons/radio';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFollow } from '@/hooks/follows/useFollow';
import type { FollowSubject } from '@/lib/follows/followEntry';
import { parseFlightNumberSubject } from '@/lib/follows/subjects';
import { useFollowStore } from '@/stores/follows/followStore';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { SPACING } from '@/theme/metrics';
import { DeliveryNotice } from './DeliveryNotice';

interface FollowFlightNumberOfferProps {
  /** A search that found no aircraft. */
  query: string;
  onClose: () => void;
}

function OfferCard({ subject, onClose }: { subject: FollowSubject; onClose: () => void }): ReactElement {
  const { entry, enable } = useFollow(subject);
  const delayThresholdMin = useFollowStore((follows) => follows.defaultThresholdMin);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="value">{entry ? `Following ${subject.title}` : 'Not in the air yet?'}</Text>
          <Text variant="support">
            {entry
              ? 'It waits on your Lock Screen and at the top of Airports, for up to 36 hours.'
              : 'Follow it now to be told when it takes off and lands.'}
          </Text>
        </View>
        <IconButton icon={X} label="Dismiss offer" onPress={onClose} />
      </View>
      {entry ? (
        <DeliveryNotice />
      ) : (
        <Button
          icon={Radio}
          label={`Follow ${subject.title}`}
          // There is no aircraft sheet yet on which to turn the bell on, and the board can report a delay already.
          onPress={() => void enable({ showCard: true, notifyDelay: true, delayThresholdMin })}
        />
      )}
    </Card>
  );
}

export function FollowFlightNumberOffer({ query, onClose }: FollowFlightNumberOfferProps): ReactElement | null {
  const subject = parseFlightNumberSubject(query);
  return subject && <OfferCard subject={subject} onClose={onClose} />;
}

const styles = StyleSheet.create({
  card: { boxShadow: MAP_CONTROL_SHADOW },
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
