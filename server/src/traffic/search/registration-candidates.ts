import { normalizeIdentifier } from '../../airlines/flight-number.js';

const MAX_PREFIX_LENGTH = 4;

/** Providers match a registration exactly, so this lists it without a hyphen and with one after each possible prefix. */
export function getRegistrationCandidates(text: string): string[] {
  const registration = normalizeIdentifier(text);
  if (!/^[A-Z0-9]{2,10}$/.test(registration)) return [];

  const prefixLengths = Array.from(
    { length: Math.min(MAX_PREFIX_LENGTH, registration.length - 1) },
    (_, index) => index + 1,
  );
  return [
    registration,
    ...prefixLengths.map((length) => `${registration.slice(0, length)}-${registration.slice(length)}`),
  ];
}
