import { compact } from 'es-toolkit';
import type { CardTone, FlightCardProps, SlotCardProps } from '@/services/api/generated';
import { formatAge, MINUTE_MS } from '../format/time';
import type { FollowEntry } from './followEntry';

/** Three missed foreground syncs. */
const MAX_CARD_AGE_MS = 3 * MINUTE_MS;

export interface FollowSummary {
  /** "LHR to AMS" or "London". */
  subtitle: string | null;
  status: { label: string; tone: CardTone } | null;
  detail: string;
  progress: number | null;
}

export function getFollowTitle({ card, title }: FollowEntry): string {
  return card?.props.title ?? title;
}

/** An old card gives its age in place of its details, which may no longer be true. */
export function summarizeFollow({ follow, card }: FollowEntry, nowMs: number): FollowSummary {
  if (follow.kind === 'airport') {
    const detail = follow.notifyEachLetter ? 'Runway, category and each new letter' : 'Runway and category changes';
    return { subtitle: null, status: null, detail, progress: null };
  }
  if (!card) return { subtitle: null, status: null, detail: 'Waiting for the first update', progress: null };

  const summary = card.name === 'FlightCard' ? summarizeFlight(card.props) : summarizeSlot(card.props);
  const ageMs = nowMs - card.props.updatedAtMs;
  if (ageMs <= MAX_CARD_AGE_MS) return summary;
  return { ...summary, status: { label: 'Old', tone: 'warning' }, detail: `Last updated ${formatAge(ageMs)}` };
}

function summarizeFlight(props: FlightCardProps): FollowSummary {
  return {
    subtitle: props.origin && props.destination ? `${props.origin} to ${props.destination}` : props.subtitle,
    status: { label: props.statusLabel, tone: props.statusTone },
    detail: compact([props.detailLabel, props.delayLabel]).join(' · '),
    progress: props.progress,
  };
}

function summarizeSlot(props: SlotCardProps): FollowSummary {
  const time = props.tobtLabel ? `TOBT ${props.tobtLabel}` : props.timeLabel;
  return {
    subtitle: props.subtitle,
    status: { label: props.statusLabel, tone: props.statusTone },
    detail: compact([time, props.gate && `Gate ${props.gate}`, props.detailLabel]).join(' · '),
    progress: null,
  };
}
