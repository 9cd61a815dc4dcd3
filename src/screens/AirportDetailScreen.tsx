export function AirportDetailScreen(): null {
  return null;
}
