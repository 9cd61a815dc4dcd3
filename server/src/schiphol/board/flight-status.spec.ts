import { describe, expect, it } from 'vitest';
import { buildBoardRecord } from '../schiphol.fixture.js';
import { resolveStatus } from './flight-status.js';

describe('resolveStatus', () => {
  it.each([
    ['arr', ['EXP', 'ARR'], 'landed'],
    ['arr', ['LND', 'EXP'], 'landed'],
    ['arr', ['FIB'], 'landed'],
    ['arr', ['SCH', 'EXP'], 'scheduled'],
    ['arr', ['LND', 'DIV'], 'diverted'],
    ['dep', ['DEL', 'CNX'], 'cancelled'],
    ['dep', ['GTD', 'DEP'], 'departed'],
    ['dep', ['DEL', 'BRD'], 'boarding'],
    ['dep', ['GCH', 'DEL'], 'delayed'],
    ['dep', ['XYZ'], 'scheduled'],
    ['dep', [], 'scheduled'],
  ] as const)('resolves a %s with codes %j to %s', (direction, codes, expectedStatus) => {
    expect(resolveStatus(buildBoardRecord({ direction, stateCodes: [...codes] })).status).toBe(expectedStatus);
  });

  it('reports the latest stage of boarding', () => {
    expect(resolveStatus(buildBoardRecord({ stateCodes: ['BRD', 'GCL'] })).gateState).toBe('closing');
  });

  it.each([
    ['13:19', 'scheduled'],
    ['13:20', 'delayed'],
  ])('resolves an estimate of %s for 13:05 to %s', (time, expectedStatus) => {
    expect(resolveStatus(buildBoardRecord({ estimatedMs: Date.parse(`2027-01-10T${time}Z`) })).status).toBe(
      expectedStatus,
    );
  });

  it('trusts an actual time over a state code that lags', () => {
    expect(resolveStatus(buildBoardRecord({ stateCodes: ['GTD'], actualMs: 1 })).status).toBe('departed');
  });
});
