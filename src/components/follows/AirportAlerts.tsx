export function AirportAlerts(_props: { icao: string }): null {
  return null;
}
