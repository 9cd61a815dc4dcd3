import { compact } from 'es-toolkit';

/** Repairs one kind of malformed text. Its input is upper case with single spaces. */
type Sanitizer = (text: string) => string;

const replaceUnicodeDashes: Sanitizer = (text) => text.replaceAll(/[\u2010-\u2015\u2212]/g, '-');

const removeEndMarker: Sanitizer = (text) => text.replaceAll('=', '');

/** `35O0` becomes `3500`, and `BKNO15` becomes `BKN015`. */
const replaceLetterO: Sanitizer = (text) => text.replaceAll(/(?<=\d|FEW|SCT|BKN|OVC)O(?=\d)/g, '0');

/** `SCT 016` becomes `SCT016`. */
const joinCloudBase: Sanitizer = (text) => text.replaceAll(/\b(FEW|SCT|BKN|OVC|VV) (?=\d{3}(?:CB|TCU)?\b)/g, '$1');

/** `18010 KT` becomes `18010KT`. */
const joinUnit: Sanitizer = (text) => text.replaceAll(/(?<=\d) (?=(?:KT|MPS|KMH|SM)\b)/g, '');

/** `18010KT9999` becomes `18010KT 9999`. */
const separateWind: Sanitizer = (text) => text.replaceAll(/(\d(?:KT|MPS))(?=[\dP]|CAVOK)/g, '$1 ');

/** `FEW010BKN020` becomes `FEW010 BKN020`. */
const separateClouds: Sanitizer = (text) => text.replaceAll(/(?<=\d{3}|CB|TCU)(?=(?:FEW|SCT|BKN|OVC)\d{3})/g, ' ');

/** `3000BR` becomes `3000 BR`. */
const separateVisibility: Sanitizer = (text) =>
  text.replaceAll(/(?<= \d{4})(?=[+-]|BR|FG|HZ|RA|SN|FEW|SCT|BKN|OVC)/g, ' ');

/** `TSRA/DZ` becomes `TSRA DZ`. */
const separateWeather: Sanitizer = (text) => text.replaceAll(/(?<=RA|DZ|SN|BR|HZ|FG|DU)\/(?=[+-]?[A-Z]{2})/g, ' ');

/** `VC TS` becomes `VCTS`. */
const joinVicinity: Sanitizer = (text) => text.replaceAll(/\bVC (?=TS|SH|FG)/g, 'VC');

/** `18010K` becomes `18010KT`. */
const completeKnots: Sanitizer = (text) => text.replaceAll(/\b((?:\d{3}|VRB)\d\d(?:G\d\d)?)K\b/g, '$1KT');

/** `0000KT` becomes `00000KT`. */
const padCalmWind: Sanitizer = (text) => text.replaceAll(/\b0{3,4}(?=KT|MPS)/g, '00000');

/** `1 1/2SM` becomes the single group `11/2SM`, which is also how it reads when its space is lost. */
const joinMixedFraction: Sanitizer = (text) => text.replaceAll(/(?<=(?:^| )[MP]?\d) (?=\d\/\d{1,2}SM)/g, '');

const SANITIZERS = [
  replaceUnicodeDashes,
  removeEndMarker,
  replaceLetterO,
  joinCloudBase,
  joinUnit,
  separateWind,
  separateClouds,
  separateVisibility,
  separateWeather,
  joinVicinity,
  completeKnots,
  padCalmWind,
  joinMixedFraction,
];

/** Bounds the work for one text. An observation or a change group has under 30 groups. */
const MAX_GROUP_COUNT = 100;

/** Splits METAR or TAF `text` into repaired groups. */
export function splitGroups(text: string): string[] {
  const collapsedText = text.toUpperCase().replaceAll(/\s+/g, ' ');
  const sanitizedText = SANITIZERS.reduce((current, sanitize) => sanitize(current), collapsedText);
  return compact(sanitizedText.split(' ', MAX_GROUP_COUNT));
}

/** Returns the named captures of each group that matches `pattern`, in order. */
export function matchGroups(groups: string[], pattern: RegExp): Partial<Record<string, string>>[] {
  return compact(groups.map((group) => pattern.exec(group)?.groups));
}
