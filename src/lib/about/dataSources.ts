interface DataSource {
  name: string;
  credit: string;
  url: string;
}

export const DATA_SOURCE_GROUPS: readonly { title: string; sources: readonly DataSource[] }[] = [
  {
    title: 'Weather and ATIS',
    sources: [
      {
        name: 'METAR and TAF',
        credit: 'Aviation Weather Center, US National Weather Service. Public domain.',
        url: 'https://aviationweather.gov',
      },
      { name: 'United States ATIS', credit: 'FAA, via atis.info', url: 'https://atis.info' },
      { name: 'Hong Kong ATIS', credit: 'Hong Kong Civil Aviation Department', url: 'https://atis.cad.gov.hk' },
      { name: 'Canadian ATIS', credit: 'NAV CANADA, where marked Official', url: 'https://www.navcanada.ca' },
      { name: 'Open copy ATIS', credit: 'Airframes.io and its volunteer feeders', url: 'https://airframes.io' },
    ],
  },
  {
    title: 'Flights',
    sources: [
      {
        name: 'Aircraft positions: adsb.lol',
        credit: 'adsb.lol and its contributors. The map names the provider in use.',
        url: 'https://www.adsb.lol',
      },
      {
        name: 'adsb.lol data licence',
        credit: 'Open Database License (ODbL) 1.0',
        url: 'https://opendatacommons.org/licenses/odbl/1-0/',
      },
      {
        name: 'Aircraft positions: FlyItalyADSB',
        credit: 'Flight data: FlyItalyADSB (flyitalyadsb.com), CC BY-SA 4.0',
        url: 'https://flyitalyadsb.com',
      },
      {
        name: 'Routes',
        credit: 'Virtual Radar Server standing data, CC0',
        url: 'https://github.com/vradarserver/standing-data',
      },
      {
        name: 'Schiphol boards',
        credit:
          'Schiphol Public Flight API, with slot times from its CDM site. Rampside is not affiliated with Schiphol.',
        url: 'https://developer.schiphol.nl',
      },
    ],
  },
  {
    title: 'Reference data',
    sources: [
      { name: 'Airports and runways', credit: 'OurAirports. Public domain.', url: 'https://ourairports.com/data/' },
      {
        name: 'Magnetic variation',
        credit: 'World Magnetic Model 2025, NOAA and the British Geological Survey',
        url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
      },
      {
        name: 'Time zones',
        credit: 'Timezone Boundary Builder, © OpenStreetMap contributors, ODbL',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
      { name: 'Airline codes', credit: 'The aircodes project', url: 'https://www.npmjs.com/package/aircodes' },
      { name: 'Map', credit: 'Google Maps', url: 'https://maps.google.com/help/terms_maps/' },
    ],
  },
];
