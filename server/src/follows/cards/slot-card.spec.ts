import { describe, expect, it } from 'vitest';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { buildBoardFlight, FOLLOW_ID, toIso, toMs } from '../follows.fixture.js';
import { buildSlotCard } from './slot-card.js';

const slotTimes = { tobt: toIso('13:11'), tsat: toIso('13:18') };

function buildCardAt(time: string, overrides: Partial<SlotFlight>) {
  return buildSlotCard(FOLLOW_ID, buildBoardFlight(overrides), { nowMs: toMs(time), palette: 'bright' });
}

describe('the slot card', () => {
  it('has finished labels in Amsterdam time', () => {
    expect(buildCardAt('13:07', { ...slotTimes, status: 'boarding', gateState: 'closing' })).toMatchObject({
      palette: 'bright',
      title: 'KL1017',
      subtitle: 'London',
      gate: 'D24',
      status: 'waiting',
      statusLabel: 'Gate closing',
      timeLabel: '14:00',
      tobtLabel: '14:11',
      tsatLabel: '14:18',
      tobtAtMs: toMs('13:11'),
    });
  });

  it('uses summer time in July', () => {
    expect(buildCardAt('13:00', { tobt: '2027-07-10T22:05:00.000Z' }).tobtLabel).toBe('00:05');
  });

  it.each([
    ['13:05:59', 'normal', toMs('13:06')],
    ['13:06', 'red', toMs('13:11')],
    ['13:10:59', 'red', toMs('13:11')],
    ['13:11', 'late', null],
  ])('at %s has a %s countdown that is stale at its next change', (time, countdown, staleAtMs) => {
    expect(buildCardAt(time, slotTimes)).toMatchObject({ countdown, staleAtMs });
  });

  it.each([
    ['13:10', null],
    ['13:12', 'Waiting for TSAT'],
    ['13:13', 'Start-up window open'],
    ['13:23', 'Start-up window open'],
    ['13:24', null],
  ])('at %s has the detail %s', (time, detailLabel) => {
    expect(buildCardAt(time, slotTimes).detailLabel).toBe(detailLabel);
  });

  it('never counts down to the public estimate', () => {
    expect(buildCardAt('13:00', { estimated: toIso('13:20') })).toMatchObject({
      countdown: 'none',
      tobtLabel: null,
      detailLabel: 'No TOBT yet',
    });
  });

  it.each<[string, Partial<SlotFlight>]>([
    ['departed', { actual: toIso('13:12'), status: 'boarding' }],
    ['cancelled', { status: 'cancelled' }],
    ['diverted', { status: 'diverted' }],
  ])('stops the countdown when the flight has %s', (status, change) => {
    expect(buildCardAt('13:15', { ...slotTimes, ...change })).toMatchObject({ status, countdown: 'none' });
  });

  it('names the belt of an arrival', () => {
    expect(buildCardAt('13:00', { direction: 'arr', belt: '14' }).detailLabel).toBe('Belt 14');
  });
});
