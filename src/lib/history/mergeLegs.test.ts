import {
  buildLeg,
  buildLegInFlight,
  buildTrackPoint,
  buildTruncatedLeg,
  toIsoTime,
} from '../../../test/builders/history';
import { mergeLegs } from './mergeLegs';

describe('mergeLegs', () => {
  it('adds a leg that overlaps no stored one, in time order', () => {
    const [early, late] = [buildLeg('07:00', '08:00'), buildLeg('10:00', '10:45')];
    expect(mergeLegs([late], [early])).toEqual([early, late]);
  });

  it('replaces a leg in flight with its landed version', () => {
    expect(mergeLegs([buildLegInFlight('10:00', '10:20')], [buildLeg()])).toEqual([buildLeg()]);
  });

  it('keeps a complete leg when the trace window has cut its start', () => {
    expect(mergeLegs([buildLeg()], [buildTruncatedLeg('10:20', '10:45')])).toEqual([buildLeg()]);
  });

  it('keeps an observed takeoff when a cut in the climb gives an estimated one', () => {
    const cutInClimb = buildLeg('10:04', '10:45', { isOffAtEstimated: true });
    expect(mergeLegs([buildLeg()], [cutInClimb])).toEqual([buildLeg()]);
  });

  it('keeps a landed leg when an older response shows it in flight', () => {
    expect(mergeLegs([buildLeg()], [buildLegInFlight('10:00', '10:40')])).toEqual([buildLeg()]);
  });

  it('reopens a probably landed leg when the aircraft flies on', () => {
    const continued = buildLegInFlight('10:00', '11:05');
    expect(mergeLegs([buildLeg('10:00', '10:45', { state: 'probablyLanded' })], [continued])).toEqual([continued]);
  });

  it('gives a truncated leg its takeoff and keeps its id', () => {
    const stored = buildTruncatedLeg('10:20', '10:45');
    expect(mergeLegs([stored], [buildLeg()])).toEqual([{ ...buildLeg(), id: stored.id }]);
  });

  it('replaces two stored parts with the leg that spans them', () => {
    const parts = [buildLegInFlight('10:00', '10:10'), buildTruncatedLeg('10:30', '10:45')];
    expect(mergeLegs(parts, [buildLeg()])).toEqual([buildLeg()]);
  });

  it('joins a stored takeoff to a landing whose start was cut', () => {
    const start = buildLegInFlight('10:00', '10:30', {
      track: [buildTrackPoint('10:00', { lat: 50 }), buildTrackPoint('10:30', { lat: 51.5 })],
    });
    const end = buildTruncatedLeg('10:20', '10:45', {
      distanceNm: 60,
      track: [buildTrackPoint('10:20', { lat: 51 }), buildTrackPoint('10:45', { lat: 52 })],
    });

    // One degree of latitude is 60 NM.
    expect(mergeLegs([start], [end])).toMatchObject([
      {
        fromIcao: 'EGLL',
        toIcao: 'EHAM',
        offAt: toIsoTime('10:00'),
        onAt: toIsoTime('10:45'),
        state: 'landed',
        distanceNm: 120,
        phases: [{ phase: 'takeoff' }, { phase: 'cruise' }, { phase: 'landed' }],
        track: [{ lat: 50 }, { lat: 51 }, { lat: 52 }],
      },
    ]);
  });
});
