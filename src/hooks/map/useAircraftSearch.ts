import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { ApiError, getApiFailure, type ApiFailure } from '@/services/api/apiClient';
import type { AircraftPosition } from '@/services/api/generated/types.gen';
import { searchAircraft } from '@/services/api/trafficApi';
import { showToast } from '@/stores/toastStore';

interface AircraftSearch {
  isSearching: boolean;
  failure: ApiFailure | null;
  /** The matches to choose from; empty unless there are several. */
  choices: AircraftPosition[];
  /** The last query, if it matched nothing. */
  missedQuery: string | null;
  submit: (text: string) => void;
  reset: () => void;
}

function isInvalidQueryError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}

/** A later `submit` or `reset` discards the result of an earlier search. */
export function useAircraftSearch(onSingleMatch: (aircraft: AircraftPosition) => void): AircraftSearch {
  const { api } = useServices();
  const { data, error, variables, isPending, mutate, reset } = useMutation({
    mutationFn: (query: string) => searchAircraft(api, query),
  });

  function submitSearch(text: string): void {
    const query = text.trim();
    if (query === '') return;
    mutate(query, {
      onSuccess([first, second]) {
        if (!first) showToast({ message: 'Not currently visible' });
        else if (!second) onSingleMatch(first);
      },
      onError(cause) {
        if (isInvalidQueryError(cause))
          showToast({ message: 'Type a registration or flight number, like PH-BXA or KL1001' });
      },
    });
  }

  return {
    isSearching: isPending,
    failure: isInvalidQueryError(error) ? null : getApiFailure(error),
    choices: data && data.length > 1 ? data : [],
    missedQuery: data?.length === 0 ? (variables ?? null) : null,
    submit: submitSearch,
    reset,
  };
}
