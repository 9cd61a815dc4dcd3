import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';
import { refreshHistory } from '@/stores/history/refreshHistory';

/** Fills in History after the first frame, and whenever the app returns to the foreground. */
export function HistoryRefresher(): null {
  const { api } = useServices();
  useQuery({ queryKey: ['historyAtOpening'], queryFn: () => refreshHistory(api), gcTime: Infinity });
  return null;
}
