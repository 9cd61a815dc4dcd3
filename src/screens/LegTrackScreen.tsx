export function LegTrackScreen(): null {
  return null;
}
