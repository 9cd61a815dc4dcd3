/** Shortens an official name for display: "Amsterdam Airport Schiphol" becomes "Amsterdam Schiphol". */
export function shortenAirportName(officialName: string): string {
  return officialName
    .replace(/^\[.*?\]/, '')
    .replace(/(?<=Airport)\s*(\/|-|–|\().*$/, '')
    .replace(/\bAirport( of\b)?/g, '')
    .replace(/\bInternational\b/g, 'Intl')
    .replace(/\bAir Force Base\b/g, 'AFB')
    .replace(/\s+/g, ' ')
    .replace(/ ,/g, ',')
    .trim();
}

/** Drops the district, province or second city: "Paris (Roissy-en-France, Val-d'Oise)" becomes "Paris". */
export function shortenCityName(municipality: string): string | null {
  return municipality.replace(/[(,/].*$/, '').trim() || null;
}
