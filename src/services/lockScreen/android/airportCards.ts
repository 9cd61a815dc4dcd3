import { compact } from 'es-toolkit';
import type { AirportCardEntry, AirportWidgetProps, CardPalette } from '@/lib/lockScreen/airportCard';
import { getCategoryColor } from '@/theme/categoryColors';
import { cancelCards, displayCard, scheduleCard, type CardContent } from './cardNotifications';

const ID_PREFIX = 'airportCard:';

interface TimedContent {
  content: CardContent;
  /** Null for the card that is displayed now. */
  scheduledAtMs: number | null;
}

/**
 * An id can be scheduled only once, so each entry is a notification of its own that times out when the next one is due.
 * A late alarm leaves a gap after the first entry, and extends a later entry by the same delay.
 */
function listTimedContents(timeline: AirportCardEntry[], palette: CardPalette): TimedContent[] {
  return timeline.map(({ card, startsAtMs }, index) => {
    const nextEntry = timeline[index + 1];
    const content: CardContent = {
      id: `${ID_PREFIX}${card.icao}:${index}`,
      title: compact([card.icao, card.letters, card.windLabel]).join(' · '),
      subtitle: card.name,
      lines: [card.reportLabel, card.conditionsLabel, card.atisLabel],
      link: card.link,
      palette,
      color: card.isWindOld ? 'warning' : getCategoryColor(card.category === 'none' ? null : card.category),
      android: nextEntry ? { timeoutAfter: nextEntry.startsAtMs - startsAtMs } : {},
    };
    return { content, scheduledAtMs: index === 0 ? null : startsAtMs };
  });
}

export async function setAirportCards(
  { palette, timelines }: AirportWidgetProps,
  codes: readonly string[],
): Promise<void> {
  const timedContents = timelines
    .filter((timeline) => timeline.some(({ card }) => codes.includes(card.icao)))
    .flatMap((timeline) => listTimedContents(timeline, palette));
  const displayedIds = timedContents
    .filter(({ scheduledAtMs }) => scheduledAtMs === null)
    .map(({ content }) => content.id);

  await cancelCards((id) => id.startsWith(ID_PREFIX) && !displayedIds.includes(id));
  for (const { content, scheduledAtMs } of timedContents)
    await (scheduledAtMs === null ? displayCard(content) : scheduleCard(content, scheduledAtMs));
}
