import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackedPage } from '@/components/ui/StackedPage';
import { RETENTION_DAY_COUNT } from '@/lib/history/historyLimits';

export function NotInHistory({ subject }: { subject: 'aircraft' | 'flight' }): ReactElement {
  const navigation = useNavigation();
  return (
    <StackedPage title="History">
      <EmptyState
        icon={History}
        title={`This ${subject} isn’t in History`}
        message={`History keeps what you add for ${RETENTION_DAY_COUNT} days, or until you delete it.`}
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </StackedPage>
  );
}
