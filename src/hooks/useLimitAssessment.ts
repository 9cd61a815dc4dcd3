import { useMemo } from 'react';
import { assessLimits, type LimitAssessment } from '@/lib/weather/limitAssessment';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { useLimitsStore } from '@/stores/limitsStore';

export function useLimitAssessment(summary: WeatherSummary): LimitAssessment {
  const limits = useLimitsStore();
  return useMemo(() => assessLimits(summary, limits), [summary, limits]);
}
