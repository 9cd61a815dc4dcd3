import type { AirportWidgetProps } from '@/lib/lockScreen/airportCard';
import type { FollowCard, LiveActivityRegistration } from '../api/generated';

/** The fields of `PUT /follows` that let the server push to Live Activities. Empty on Android. */
export interface ActivityTokens {
  pushToStartToken: string | null;
  activities: LiveActivityRegistration[];
}

export interface CardOptions {
  /** Adds "Alerts may be late" to an Android card, after the system stopped the foreground service. */
  mayBeLate?: boolean;
}

/** Everything that is drawn outside the app. A card is identified by `props.followId`. */
export interface LockScreen {
  /** Starts the card, or updates it. Resolves to false when the system refuses, as iOS does in the background. */
  showCard(card: FollowCard): Promise<boolean>;
  /** Does nothing when the card is not running, so a card that the user dismissed stays away. */
  updateCard(card: FollowCard, options?: CardOptions): Promise<void>;
  /** Leaves the final card on screen for `ENDED_CARD_LIFETIME_MS`. */
  endCard(finalCard: FollowCard): Promise<void>;
  /** Removes the card at once. */
  removeCard(followId: string): Promise<void>;
  /** Returns the follows that have a running card. */
  listCardFollowIds(): Promise<string[]>;

  getActivityTokens(): Promise<ActivityTokens>;
  /** Calls `listener` when the result of `getActivityTokens` may have changed. Returns the function that unsubscribes. */
  subscribeToActivityTokens(listener: () => void): () => void;

  /** Sets every airport widget. On Android, the airports in `cardCodes` also get an ongoing notification. */
  setAirports(props: AirportWidgetProps, cardCodes: readonly string[]): Promise<void>;

  /** Removes every flight and slot card. */
  removeAllCards(): Promise<void>;

  /** Returns the link of the card that launched the app. Links that the system opens arrive through `Linking` instead. */
  getInitialLink(): Promise<string | null>;
  subscribeToLinks(listener: (link: string) => void): () => void;
}

export const ENDED_CARD_LIFETIME_MS = 30 * 60_000;
