import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useNow';
import { formatAge, formatZuluTime, HOUR_MS, MINUTE_MS } from '@/lib/format/time';

/** Beyond this age a time of day could be mistaken for today's. */
const MAX_UNAMBIGUOUS_AGE_MS = 12 * HOUR_MS;

interface OfflineBannerProps {
  /** Null when nothing is cached. */
  fetchedAtMs: number | null;
  onRetry?: () => void;
}

function formatMessage(fetchedAtMs: number | null, nowMs: number): string {
  if (fetchedAtMs === null) return 'Offline – weather will load when you reconnect';
  const ageMs = nowMs - fetchedAtMs;
  const ageSuffix = ageMs > MAX_UNAMBIGUOUS_AGE_MS ? `, ${formatAge(ageMs)}` : '';
  return `Offline – showing data from ${formatZuluTime(fetchedAtMs)}${ageSuffix}`;
}

export function OfflineBanner({ fetchedAtMs, onRetry }: OfflineBannerProps): ReactElement {
  const message = formatMessage(fetchedAtMs, useNow(MINUTE_MS));
  return <Banner icon={WifiOff} message={message} action={onRetry && { label: 'Retry', onPress: onRetry }} />;
}
