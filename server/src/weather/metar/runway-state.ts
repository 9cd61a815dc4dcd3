import { matchGroups } from '../conditions/groups.js';

// The codes are those of WMO tables 0919 (deposit), 0519 (extent), 1079 (depth) and 0366 (friction).
const RUNWAY_STATE_GROUP =
  /^R(?<runway>\d\d[LCR]?)\/(?:(?<cleared>CLRD)|(?<deposit>[\d/])(?<extent>[\d/])(?<depth>\d\d|\/\/))(?<friction>\d\d|\/\/)$/;
const SNOW_CLOSURE_GROUP = /^(?:R\d{0,2}\/)?SNOCLO$/;

const SPECIAL_RUNWAYS: Partial<Record<string, string>> = { 88: 'All runways', 99: 'Previous report repeated' };

const DEPOSITS = [
  'clear and dry',
  'damp',
  'wet',
  'rime or frost',
  'dry snow',
  'wet snow',
  'slush',
  'ice',
  'compacted snow',
  'frozen ruts',
];

const EXTENTS: Partial<Record<string, string>> = {
  1: 'up to 10% covered',
  2: '11–25% covered',
  5: '26–50% covered',
  9: '51–100% covered',
};

const SPECIAL_DEPTHS: Partial<Record<string, string>> = {
  '00': 'under 1 mm deep',
  92: '10 cm deep',
  93: '15 cm deep',
  94: '20 cm deep',
  95: '25 cm deep',
  96: '30 cm deep',
  97: '35 cm deep',
  98: '40 cm deep or more',
  99: 'not operational',
};

const BRAKING_ACTIONS: Partial<Record<string, string>> = {
  91: 'braking poor',
  92: 'braking medium to poor',
  93: 'braking medium',
  94: 'braking medium to good',
  95: 'braking good',
  99: 'braking figures unreliable',
};

/** Depth and friction codes up to this one are measurements; higher ones come from the tables. */
const MAX_MEASURED_CODE = 90;

/** Describes each runway-state group in words. A group that reports nothing is left out. */
export function describeRunwayStates(groups: string[]): string[] {
  const states = matchGroups(groups, RUNWAY_STATE_GROUP).flatMap(describeState);
  const isClosed = groups.some((group) => SNOW_CLOSURE_GROUP.test(group));
  return isClosed ? ['Airport closed by snow', ...states] : states;
}

function describeState(state: Partial<Record<string, string>>): string[] {
  const { runway = '', cleared, deposit, extent = '', depth = '', friction = '' } = state;
  const surface = cleared ? ['contamination cleared'] : describeSurface(Number(deposit), extent, depth);
  const parts = [...surface, describeFriction(friction)].filter(Boolean);
  return parts.length > 0 ? [`${SPECIAL_RUNWAYS[runway] ?? `Runway ${runway}`}: ${parts.join(', ')}`] : [];
}

function describeSurface(deposit: number, extent: string, depth: string): (string | undefined)[] {
  if (deposit === 0) return [DEPOSITS[deposit]];
  const measuredDepth = Number(depth) <= MAX_MEASURED_CODE ? `${Number(depth)} mm deep` : undefined;
  return [DEPOSITS[deposit], EXTENTS[extent], SPECIAL_DEPTHS[depth] ?? measuredDepth];
}

function describeFriction(friction: string): string | undefined {
  return Number(friction) <= MAX_MEASURED_CODE ? `friction 0.${friction}` : BRAKING_ACTIONS[friction];
}
