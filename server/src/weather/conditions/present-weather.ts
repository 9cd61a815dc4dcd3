import { capitalize } from 'es-toolkit';
import { Descriptive, Intensity, type IWeatherCondition, parseMetar } from 'metar-taf-parser';
import type { DecodedGroup } from './conditions.schema.js';

const WEATHER_GROUP_SHAPE = /^(?<intensity>[+-]?)(?<vicinity>VC)?(?<codes>(?:[A-Z]{2}){1,4})$/;

/** metar-taf-parser accepts only whole reports, so a single group gets a neutral header. */
const REPORT_HEADER = 'ZZZZ 010000Z';

const DESCRIPTOR_WORDS: Partial<Record<string, string>> = {
  BC: 'patches of',
  BL: 'blowing',
  DR: 'low drifting',
  FZ: 'freezing',
  MI: 'shallow',
  PR: 'partial',
};

const PHENOMENON_WORDS: Partial<Record<string, string>> = {
  BR: 'mist',
  DS: 'duststorm',
  DU: 'dust',
  DZ: 'drizzle',
  FC: 'funnel cloud',
  FG: 'fog',
  FU: 'smoke',
  GR: 'hail',
  GS: 'small hail',
  HZ: 'haze',
  IC: 'ice crystals',
  PL: 'ice pellets',
  PO: 'dust whirls',
  PY: 'spray',
  RA: 'rain',
  SA: 'sand',
  SG: 'snow grains',
  SN: 'snow',
  SQ: 'squalls',
  SS: 'sandstorm',
  TS: 'thunderstorm',
  UP: 'unidentified precipitation',
  VA: 'volcanic ash',
};

const listFormat = new Intl.ListFormat('en-GB');

/** Decodes each present-weather group, such as `-SHRA`, and ignores other groups. */
export function decodeWeather(groups: string[]): DecodedGroup[] {
  return groups.flatMap((code) => {
    const description = describeGroup(code);
    return description ? [{ code, description: capitalize(description) }] : [];
  });
}

function describeGroup(code: string): string | null {
  if (code === '+FC') return 'tornado or waterspout';

  const { intensity = '', vicinity, codes } = WEATHER_GROUP_SHAPE.exec(code)?.groups ?? {};
  if (!codes) return null;

  // The library reads VC as an intensity, which a signed group has already, and needs it before a bare SH.
  const condition = parseCondition(intensity === '' && codes !== 'SH' ? codes : `${intensity || 'VC'}${codes}`);
  if (!condition) return null;
  return vicinity ? `${describeCondition(condition)} in the vicinity` : describeCondition(condition);
}

function parseCondition(group: string): IWeatherCondition | undefined {
  try {
    return parseMetar(`${REPORT_HEADER} ${group}`).weatherConditions[0];
  } catch {
    // The library throws on some groups that are not weather; they have no description.
    return undefined;
  }
}

function describeCondition({ intensity, descriptive, phenomenons }: IWeatherCondition): string {
  const intensityWord = getIntensityWord(intensity);
  const phenomena = listFormat.format(phenomenons.map((code) => PHENOMENON_WORDS[code] ?? code));
  if (descriptive === Descriptive.THUNDERSTORM) {
    return phenomena
      ? joinWords('thunderstorm with', intensityWord, phenomena)
      : joinWords(intensityWord, 'thunderstorm');
  }
  if (descriptive === Descriptive.SHOWERS) return joinWords(intensityWord, phenomena, 'showers');
  return joinWords(intensityWord, descriptive && DESCRIPTOR_WORDS[descriptive], phenomena);
}

function getIntensityWord(intensity: Intensity | undefined): string | undefined {
  if (intensity === Intensity.LIGHT) return 'light';
  return intensity === Intensity.HEAVY ? 'heavy' : undefined;
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}
