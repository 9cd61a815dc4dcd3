import { shortenAirportName, shortenCityName } from './names';

describe('display names', () => {
  it.each([
    ['Amsterdam Airport Schiphol', 'Amsterdam Schiphol'],
    ['John F. Kennedy International Airport', 'John F. Kennedy Intl'],
    ['Clark International Airport / Clark Air Base', 'Clark Intl'],
    ['Svalbard Airport, Longyear', 'Svalbard, Longyear'],
  ])('shortens "%s" to "%s"', (officialName, expectedName) => {
    expect(shortenAirportName(officialName)).toBe(expectedName);
  });

  it('drops the district from a city', () => {
    expect(shortenCityName("Paris (Roissy-en-France, Val-d'Oise)")).toBe('Paris');
  });
});
