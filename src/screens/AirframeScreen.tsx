export function AirframeScreen(): null {
  return null;
}
