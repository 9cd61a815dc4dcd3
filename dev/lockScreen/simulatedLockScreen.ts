import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { AirportWidgetProps } from '@/lib/lockScreen/airportCard';
import type { FollowCard } from '@/services/api/generated';
import { zFollowCard } from '@/services/api/generated/zod.gen';
import { ENDED_CARD_LIFETIME_MS, type LockScreen } from '@/services/lockScreen/lockScreen';
import { getNowMs } from '@/stores/clockStore';

export interface SimulatedActivity {
  card: FollowCard;
  token: string;
  startedAt: string;
  /** Null while the activity is running. */
  dismissesAtMs: number | null;
}

interface SimulatedContent {
  activities: SimulatedActivity[];
  widget: AirportWidgetProps;
  airportCardCodes: readonly string[];
}

export interface SimulatedLockScreen extends LockScreen {
  store: StoreApi<SimulatedContent>;
  /** Applies the payload of a `liveactivity` push that was addressed to `token`. */
  applyPush(token: string, payload: unknown): void;
  /** Acts as a tap on a card. */
  openLink(link: string): void;
}

const PUSH_TO_START_TOKEN = '5a'.repeat(40);
const EMPTY_CONTENT: SimulatedContent = {
  activities: [],
  widget: { palette: 'system', timelines: [] },
  airportCardCodes: [],
};

const pushPayloadSchema = z.object({
  aps: z.object({
    event: z.enum(['start', 'update', 'end']),
    'content-state': z.object({ name: z.string(), props: z.string() }),
    'dismissal-date': z.number().optional(),
  }),
});

function createActivity(card: FollowCard): SimulatedActivity {
  const token = Array.from({ length: 80 }, () => Math.floor(Math.random() * 16).toString(16)).join('');
  return { card, token, startedAt: new Date(getNowMs()).toISOString(), dismissesAtMs: null };
}

export function createSimulatedLockScreen(
  store: StoreApi<SimulatedContent> = createStore(() => EMPTY_CONTENT),
): SimulatedLockScreen {
  const linkListeners = new Set<(link: string) => void>();
  const listRunning = (): SimulatedActivity[] =>
    store.getState().activities.filter(({ dismissesAtMs }) => dismissesAtMs === null);
  const findRunning = ({ props }: FollowCard): SimulatedActivity | undefined =>
    listRunning().find(({ card }) => card.props.followId === props.followId);
  const getTokenKey = (): string => String(listRunning().map(({ token }) => token));
  const startActivity = (card: FollowCard): void =>
    store.setState(({ activities }) => ({ activities: [...activities, createActivity(card)] }));
  const updateActivity = (target: SimulatedActivity | undefined, changes: Partial<SimulatedActivity>): void =>
    store.setState(({ activities }) => ({
      activities: activities.map((activity) => (activity === target ? { ...activity, ...changes } : activity)),
    }));

  return {
    store,
    async showCard(card) {
      const activity = findRunning(card);
      if (activity) updateActivity(activity, { card });
      else startActivity(card);
      return true;
    },
    updateCard: async (card) => updateActivity(findRunning(card), { card }),
    endCard: async (card) =>
      updateActivity(findRunning(card), { card, dismissesAtMs: getNowMs() + ENDED_CARD_LIFETIME_MS }),
    removeCard: async (followId) =>
      store.setState(({ activities }) => ({
        activities: activities.filter(({ card }) => card.props.followId !== followId),
      })),
    removeAllCards: async () => store.setState({ activities: [] }),
    listCardFollowIds: async () => listRunning().map(({ card }) => card.props.followId),
    getActivityTokens: async () => ({
      pushToStartToken: PUSH_TO_START_TOKEN,
      activities: listRunning().map(({ card, token, startedAt }) => ({
        followId: card.props.followId,
        token,
        startedAt,
      })),
    }),
    subscribeToActivityTokens(listener) {
      let tokenKey = getTokenKey();
      return store.subscribe(() => {
        if (tokenKey === getTokenKey()) return;
        tokenKey = getTokenKey();
        listener();
      });
    },
    setAirports: async (widget, airportCardCodes) => store.setState({ widget, airportCardCodes }),
    getInitialLink: async () => null,
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    openLink: (link) => linkListeners.forEach((listener) => listener(link)),
    applyPush(token, payload) {
      const { event, 'content-state': state, 'dismissal-date': dismissalDate } = pushPayloadSchema.parse(payload).aps;
      const card = zFollowCard.parse({ name: state.name, props: JSON.parse(state.props) });
      if (event === 'start') return token === PUSH_TO_START_TOKEN ? startActivity(card) : undefined;
      const activity = listRunning().find((candidate) => candidate.token === token);
      updateActivity(activity, { card, dismissesAtMs: event === 'end' ? (dismissalDate ?? 0) * 1000 : null });
    },
  };
}

/** Kept in the browser's storage, because a phone's Lock Screen outlives the app. */
export const simulatedLockScreen = createSimulatedLockScreen(
  createStore(persist(() => EMPTY_CONTENT, { name: 'dev:lockScreen' })),
);
