export function AirportSearchScreen(): null {
  return null;
}
