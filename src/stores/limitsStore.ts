import { type LimitKind, NO_LIMITS, type PersonalLimits, personalLimitsSchema } from '@/lib/weather/personalLimits';
import { createPersistedStore } from './persistedStore';

export const useLimitsStore = createPersistedStore<PersonalLimits>({
  key: 'limits',
  version: 1,
  schema: personalLimitsSchema,
  initialState: NO_LIMITS,
});

/** A null `value` turns the limit off. */
export function setLimit(kind: LimitKind, value: number | null): void {
  useLimitsStore.setState({ [kind]: value });
}
