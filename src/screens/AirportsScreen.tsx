export function AirportsScreen(): null {
  return null;
}
