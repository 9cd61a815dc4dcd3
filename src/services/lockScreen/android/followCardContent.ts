import { clamp, compact } from 'es-toolkit';
import { formatLocalTime } from '@/lib/format/time';
import type { ColorName } from '@/theme/colors';
import type { CardTone, FlightCardProps, FollowCard, SlotCardProps } from '../../api/generated';
import type { CardContent } from './cardNotifications';

export const FOLLOW_CARD_ID_PREFIX = 'followCard:';

const PROGRESS_STEP_COUNT = 100;

type CardDetails = Pick<CardContent, 'title' | 'lines' | 'color' | 'android'>;

interface ContentOptions {
  /** Builds the card as it must read from `staleAtMs`. */
  isStale?: boolean;
  mayBeLate?: boolean;
}

function getToneColor(tone: CardTone): ColorName {
  return tone === 'neutral' ? 'accent' : tone;
}

function describeFlight(flight: FlightCardProps, isStale: boolean): CardDetails {
  const { origin, destination, arrivalAtMs, lastSeenAtMs, progress } = flight;
  const route = origin || destination ? `${origin ?? '–'} → ${destination ?? '–'}` : null;
  const arrivalLabel =
    arrivalAtMs === null
      ? null
      : `${flight.isArrivalEstimated ? 'ETA about' : 'Landed'} ${formatLocalTime(arrivalAtMs)}`;
  const hasLastSeen = lastSeenAtMs !== null && flight.status !== 'landed';
  return {
    title: compact([flight.title, route, isStale ? 'Not current' : flight.statusLabel]).join(' · '),
    lines: [
      isStale ? `No update since ${formatLocalTime(flight.updatedAtMs)}` : flight.detailLabel,
      compact([arrivalLabel, flight.delayLabel, flight.gate && `Gate ${flight.gate}`]).join(' · '),
      hasLastSeen ? `Last seen ${formatLocalTime(lastSeenAtMs)}` : null,
    ],
    color: isStale ? 'warning' : getToneColor(flight.statusTone),
    android:
      progress === null
        ? {}
        : { progress: { max: PROGRESS_STEP_COUNT, current: Math.round(clamp(progress, 0, 1) * PROGRESS_STEP_COUNT) } },
  };
}

function describeSlot(slot: SlotCardProps, isStale: boolean): CardDetails {
  const { tobtAtMs, tobtLabel, tsatLabel } = slot;
  const hasCountdown = slot.countdown !== 'none' && tobtAtMs !== null;
  const isLate = slot.countdown === 'late' || (isStale && slot.countdown === 'red');
  const isUrgent = hasCountdown && (isStale || slot.countdown !== 'normal');
  const timeLabel = hasCountdown ? `${isLate ? 'Past TOBT' : 'TOBT'} ${tobtLabel}` : slot.timeLabel;
  return {
    title: [slot.title, timeLabel, slot.statusLabel].join(' · '),
    lines: [
      compact([slot.gate && `Gate ${slot.gate}`, tsatLabel && `TSAT ${tsatLabel}`]).join(' · '),
      slot.detailLabel,
    ],
    color: isUrgent ? 'urgent' : getToneColor(slot.statusTone),
    android: hasCountdown
      ? {
          timestamp: tobtAtMs,
          showTimestamp: true,
          showChronometer: true,
          chronometerDirection: isLate ? 'up' : 'down',
        }
      : {},
  };
}

export function buildFollowCardContent(
  card: FollowCard,
  { isStale = false, mayBeLate }: ContentOptions = {},
): CardContent {
  const { followId, link, palette, subtitle } = card.props;
  const details = card.name === 'FlightCard' ? describeFlight(card.props, isStale) : describeSlot(card.props, isStale);
  return {
    ...details,
    id: FOLLOW_CARD_ID_PREFIX + followId,
    subtitle: mayBeLate ? 'Alerts may be late' : subtitle,
    link,
    palette,
  };
}
