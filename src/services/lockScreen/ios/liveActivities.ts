import { createLiveActivity, type LiveActivity, type LiveActivityFactory } from 'expo-widgets';
import { FollowCardLayout } from '@/widgets/FollowCardLayout';
import type { FollowCard } from '../../api/generated';

export type FollowActivity = LiveActivity<FollowCard['props']>;

/** Creating a factory stores its layout, which a push needs before it can draw the card. */
export const ACTIVITY_FACTORIES: Record<FollowCard['name'], LiveActivityFactory<FollowCard['props']>> = {
  FlightCard: createLiveActivity('FlightCard', FollowCardLayout),
  SlotCard: createLiveActivity('SlotCard', FollowCardLayout),
};

/** Returns the activities of one follow, or of all. Ended activities that are still on screen are included. */
export function listActivities(followId?: string): FollowActivity[] {
  return Object.values(ACTIVITY_FACTORIES)
    .flatMap((factory) => factory.getInstances())
    .filter((activity) => followId === undefined || activity.getProps().followId === followId);
}

export function listRunningActivities(followId?: string): FollowActivity[] {
  return listActivities(followId).filter((activity) => ['active', 'stale'].includes(activity.getState()));
}
