import { useEffect } from 'react';
import { type AtisChanges, compareAtis } from '@/lib/weather/atisChanges';
import { getAtisId } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';
import { getPreviouslyReadId, markAtisRead, useAtisReadStore } from '@/stores/atisReadStore';
import { getNowMs } from '@/stores/clockStore';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Marks `report` as read while it is visible, and returns how it differs from the report read before it. */
export function useAtisReading(report: AtisReport, history: AtisReport[]): AtisChanges | null {
  const isVisible = useIsScreenVisible();
  const previousId = useAtisReadStore((state) => getPreviouslyReadId(state, report));

  useEffect(() => {
    if (isVisible) markAtisRead(report, getNowMs());
  }, [isVisible, report]);

  const previous = history.find((candidate) => getAtisId(candidate) === previousId);
  return previous ? compareAtis(previous, report) : null;
}
