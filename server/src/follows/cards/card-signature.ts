import type { FollowCard } from './card.schema.js';

/** Summarises the props whose change is pushed at once. Position, ETA and progress wait for the periodic refresh. */
export function getCardSignature({ name, props }: FollowCard): string {
  const common = [props.palette, props.title, props.status, props.statusLabel, props.gate];
  const specific =
    name === 'SlotCard'
      ? [props.countdown, props.timeLabel, props.tobtLabel, props.tsatLabel, props.detailLabel]
      : [props.destination, props.delayTone];
  return JSON.stringify([...common, ...specific]);
}
