import type { AxiosRequestConfig } from 'axios';

export interface Scenario {
  label: string;
  request: AxiosRequestConfig;
}

function createPostScenario(label: string, url: string, data: object = {}): Scenario {
  return { label, request: { method: 'POST', url, data } };
}

function createFeedFailure(label: string, feed: string): Scenario {
  return { label, request: { method: 'PUT', url: `feeds/${feed}`, data: { isFailing: true } } };
}

function createPushMode(label: string, mode: string): Scenario {
  return { label, request: { method: 'PUT', url: 'push', data: { mode } } };
}

export const SCENARIO_GROUPS: readonly { title: string; scenarios: readonly Scenario[] }[] = [
  {
    title: 'Weather',
    scenarios: ['EHAM', 'KJFK'].map((icao) => createPostScenario(`New ${icao} letter`, `weather/${icao}/next-letter`)),
  },
  {
    title: 'KL1002 from London, PH-BXA',
    scenarios: [
      {
        label: 'Restart in cruise',
        request: { method: 'PUT', url: 'arrival', data: { phase: 'cruise', hasEarlierLegs: true } },
      },
      createPostScenario('Delay 20 min', 'arrival', { delayMin: 20 }),
      createPostScenario('Lose signal', 'arrival', { signalLostSecondsAgo: 90 }),
      createPostScenario('Divert', 'arrival', { isDiverted: true }),
      createPostScenario('Land', 'arrival', { phase: 'landed' }),
    ],
  },
  {
    title: 'KL1017 to London',
    scenarios: [
      createPostScenario('TOBT in 4 min', 'departure', { tobtInMin: 4 }),
      createPostScenario('Delay 20 min', 'departure', { delayMin: 20, tobtShiftMin: 20 }),
      createPostScenario('Change gate', 'departure', { gate: 'D57' }),
      createPostScenario('Depart', 'departure', { isOffBlock: true }),
      createPostScenario('Cancel', 'departure', { isCancelled: true }),
    ],
  },
  {
    title: 'Push',
    scenarios: [
      createPushMode('Enable', 'enabled'),
      createPushMode('Refuse registration', 'refused'),
      createPushMode('Slow registration', 'slow'),
      createPostScenario('Send due pushes', 'push/cycle'),
    ],
  },
  {
    title: 'Failures',
    scenarios: [
      createFeedFailure('METAR', 'metar'),
      createFeedFailure('Open copy ATIS', 'atisOpenCopy'),
      createFeedFailure('Traffic', 'traffic'),
      createFeedFailure('Board', 'board'),
      createPostScenario('Reset everything', 'reset'),
    ],
  },
];
