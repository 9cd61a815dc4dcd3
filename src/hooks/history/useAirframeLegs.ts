import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTrafficSource } from '@/hooks/map/useTrafficSource';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { HOUR_MS, MINUTE_MS } from '@/lib/format/time';
import type { Airframe } from '@/lib/history/airframe';
import { buildDayList, type DayListItem } from '@/lib/history/dayList';
import { findMissingDates } from '@/lib/history/missingDates';
import { MIN_REFRESH_INTERVAL_MS } from '@/lib/history/refreshOrder';
import { getApiFailure, type ApiFailure } from '@/services/api/apiClient';
import type { TrafficSourceInfo } from '@/services/api/generated/types.gen';
import { loadDays, unloadDays, useLegStore } from '@/stores/history/legStore';
import { refreshAirframeNames, refreshEarlierDays, refreshRecentLegs } from '@/stores/history/refreshHistory';

const IDLE_POLL_INTERVAL_MS = 5 * MINUTE_MS;

export interface AirframeLegs {
  items: DayListItem[];
  /** True until there is a leg to show or the first request has ended. */
  isLoading: boolean;
  failure: ApiFailure | null;
  refresh: () => Promise<void>;
  source: TrafficSourceInfo | null;
  earlierDays: { unloadedCount: number; isLoading: boolean; hasFailed: boolean; load: () => void };
}

/** Loads one airframe's stored days, and keeps them up to date while the screen is visible. */
export function useAirframeLegs({ icao24, addedAtMs, latestLeg }: Airframe): AirframeLegs {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const source = useTrafficSource(isVisible);
  const nowMs = useNow(HOUR_MS);
  const days = useLegStore((state) => state[icao24]);

  useEffect(() => {
    void loadDays(icao24);
    return () => void unloadDays(icao24);
  }, [icao24]);

  // These queries write to the stores, so they have no data of their own.
  const recentQuery = useQuery({
    queryKey: ['history', icao24, 'recent'],
    queryFn: () => refreshRecentLegs(api, icao24).then(() => null),
    enabled: isVisible,
    refetchInterval: latestLeg?.state === 'inFlight' ? MIN_REFRESH_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
  const earlierQuery = useQuery({
    queryKey: ['history', icao24, addedAtMs, 'earlier'],
    queryFn: () => refreshEarlierDays(api, icao24, source?.historyDays ?? 0).then(() => null),
    enabled: isVisible && source !== null && recentQuery.isSuccess,
    staleTime: HOUR_MS,
  });
  useQuery({
    queryKey: ['history', icao24, addedAtMs, 'names'],
    queryFn: () => refreshAirframeNames(api, icao24).then(() => null),
    enabled: isVisible,
    staleTime: HOUR_MS,
  });

  const { items, unloadedCount } = useMemo(() => {
    const missing = days && source && findMissingDates(days, { addedAtMs, historyDays: source.historyDays, nowMs });
    const legs = days?.flatMap((day) => day.legs) ?? [];
    return { items: buildDayList(legs, missing?.unavailable ?? []), unloadedCount: missing?.unloaded.length ?? 0 };
  }, [days, source, addedAtMs, nowMs]);

  return {
    items,
    isLoading: days === undefined || (items.length === 0 && recentQuery.isPending),
    failure: getApiFailure(recentQuery.error),
    refresh: async () => void (await recentQuery.refetch()),
    source,
    earlierDays: {
      unloadedCount,
      isLoading: earlierQuery.isFetching,
      hasFailed: earlierQuery.isError,
      load: () => void earlierQuery.refetch(),
    },
  };
}
