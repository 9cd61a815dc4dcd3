interface Sky {
  /** Visibility, weather and cloud groups in the ICAO style. */
  metricGroups: string;
  /** The same in the North American style. */
  statuteMileGroups: string;
  dewPointSpreadC: number;
  isRunwayWet: boolean;
}

function defineSky(metricGroups: string, statuteMileGroups: string, dewPointSpreadC: number): Sky {
  return { metricGroups, statuteMileGroups, dewPointSpreadC, isRunwayWet: /RA|SN/.test(metricGroups) };
}

export const SKIES = {
  clear: defineSky('CAVOK', '10SM SKC', 11),
  fair: defineSky('9999 FEW020', '10SM FEW060', 7),
  cloudy: defineSky('9999 SCT030 BKN045', '10SM SCT035 BKN055', 5),
  haze: defineSky('6000 HZ SCT018', '4SM HZ SCT018', 4),
  lightRain: defineSky('8000 -RA BKN022', '5SM -RA BKN022', 2),
  rain: defineSky('4000 RA BKN008', '2SM RA BKN008', 1),
  heavyRain: defineSky('1400 +RA BKN004', '3/4SM +RA BKN004', 0),
  thunderstorm: defineSky('3000 TSRA BKN014CB', '2SM TSRA BKN014CB', 2),
  snow: defineSky('2000 -SN OVC007', '1 1/2SM -SN OVC007', 1),
  mist: defineSky('3000 BR BKN006', '2SM BR BKN006', 1),
  fog: defineSky('0600 FG VV002', '1/4SM FG VV002', 0),
};

export type SkyName = keyof typeof SKIES;
