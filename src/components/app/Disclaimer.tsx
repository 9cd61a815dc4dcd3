import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const STATEMENTS: readonly { icon: LucideIcon; title: string; text: string }[] = [
  { icon: GraduationCap, title: 'For awareness', text: 'Rampside is for education and situational awareness only.' },
  { icon: Ban, title: 'Not for flying', text: 'It is not for flight operations, dispatch or legal weather.' },
  {
    icon: ClockAlert,
    title: 'Data can lag',
    text: 'Aircraft positions can be stale, and alerts can arrive several minutes late.',
  },
  { icon: Scale, title: 'Your responsibility', text: 'The author accepts no liability for its use.' },
];

export function DisclaimerList(): ReactElement {
  return (
    <RowGroup>
      {STATEMENTS.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} title={title} description={text} />
      ))}
    </RowGroup>
  );
}

export function DisclaimerFooter(): ReactElement {
  return (
    <Text variant="support" style={styles.footer}>
      {STATEMENTS.map(({ text }) => text).join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.sm, textAlign: 'center' } });
