import { attempt } from 'es-toolkit';
import { after } from 'expo-widgets';
import type { AirportWidgetProps } from '@/lib/lockScreen/airportCard';
import { iosAirportWidget } from '@/widgets/iosAirportWidget';
import { buildWidgetTimeline } from '@/widgets/widgetTimeline';
import type { FollowCard } from '../api/generated';
import { trackActivityTokens } from './ios/activityTokens';
import { ACTIVITY_FACTORIES, listActivities, listRunningActivities } from './ios/liveActivities';
import { ENDED_CARD_LIFETIME_MS, type LockScreen } from './lockScreen';

function getStaleOptions({ props }: FollowCard): { staleDate?: Date } {
  return props.staleAtMs === null ? {} : { staleDate: new Date(props.staleAtMs) };
}

async function updateCard(card: FollowCard): Promise<void> {
  const activities = listRunningActivities(card.props.followId);
  await Promise.all(activities.map((activity) => activity.update(card.props, getStaleOptions(card))));
}

async function removeCards(followId?: string): Promise<void> {
  await Promise.all(listActivities(followId).map((activity) => activity.end('immediate')));
}

async function setAirports(props: AirportWidgetProps): Promise<void> {
  const timeline = buildWidgetTimeline(props, Date.now());
  const pinOptions = timeline[0]?.props.cards.map(({ icao, name }) => ({ value: icao, name: icao, subtitle: name }));
  iosAirportWidget.updateTimeline(timeline);
  iosAirportWidget.setConfigurationParameterEnum('airport', [
    { value: 'Automatic', name: 'Automatic', subtitle: 'Your first pinned airport' },
    ...(pinOptions ?? []),
  ]);
}

export function createPhoneLockScreen(): LockScreen {
  return {
    ...trackActivityTokens(),
    async showCard(card) {
      if (listRunningActivities(card.props.followId).length > 0) return updateCard(card).then(() => true);
      // It throws when Live Activities are off in Settings, in the background, and at the system's limit.
      const [error] = attempt(() => ACTIVITY_FACTORIES[card.name].start(card.props, getStaleOptions(card)));
      return error === null;
    },
    updateCard,
    async endCard({ props }) {
      const dismissal = after(new Date(Date.now() + ENDED_CARD_LIFETIME_MS));
      await Promise.all(listRunningActivities(props.followId).map((activity) => activity.end(dismissal, props)));
    },
    removeCard: removeCards,
    removeAllCards: () => removeCards(),
    listCardFollowIds: async () => listRunningActivities().map((activity) => activity.getProps().followId),
    setAirports,
    // iOS opens the link of a widget or a Live Activity itself.
    getInitialLink: async () => null,
    subscribeToLinks: () => () => {},
  };
}
