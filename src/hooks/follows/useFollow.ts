import { useServices } from '@/hooks/useServices';
import type { FollowEntry, FollowOptions, FollowSubject } from '@/lib/follows/followEntry';
import { disableFollow, enableFollow } from '@/stores/follows/followActions';
import { selectEntry, useFollowStore } from '@/stores/follows/followStore';

export interface FollowControls {
  entry: FollowEntry | undefined;
  /** Resolves to false at the limit of follows. */
  enable: (options: FollowOptions) => Promise<boolean>;
  disable: (option: 'showCard' | 'notifyDelay') => void;
}

export function useFollow(subject: FollowSubject): FollowControls {
  const services = useServices();
  return {
    entry: useFollowStore((follows) => selectEntry(follows, subject)),
    enable: (options) => enableFollow(services, subject, options),
    disable: (option) => disableFollow(services, subject, option),
  };
}
