import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useNow } from '@/hooks/useNow';
import { AGE_INTERVAL_MS } from '@/lib/boards/boardTime';
import { formatAge } from '@/lib/format/time';

interface BoardHeaderProps {
  /** Null while there is no list. */
  fetchedAt: string | null;
  children?: ReactNode;
}

export function BoardHeader({ fetchedAt, children }: BoardHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader title="Schiphol boards" subtitle={<Subtitle fetchedAt={fetchedAt} />} onBack={navigation.goBack}>
      {children}
    </ScreenHeader>
  );
}

function Subtitle({ fetchedAt }: { fetchedAt: string | null }): string {
  const nowMs = useNow(AGE_INTERVAL_MS);
  return fetchedAt === null ? 'Amsterdam time' : `Amsterdam time · updated ${formatAge(nowMs - Date.parse(fetchedAt))}`;
}
