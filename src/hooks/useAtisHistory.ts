import { useQuery } from '@tanstack/react-query';
import type { AtisReport } from '@/services/api/generated';
import { loadAtisHistory, useAtisHistoryIndex } from '@/stores/atisHistory';
import { getNowMs } from '@/stores/clockStore';

/** Returns the stored reports of `icao`, newest first, and reads them again when a letter is recorded. */
export function useAtisHistory(icao: string): AtisReport[] {
  const indexEntry = useAtisHistoryIndex(({ airports }) => airports[icao]);
  const { data } = useQuery({
    queryKey: ['atisHistory', icao, indexEntry],
    queryFn: () => loadAtisHistory(icao, getNowMs()),
  });
  return data ?? [];
}
