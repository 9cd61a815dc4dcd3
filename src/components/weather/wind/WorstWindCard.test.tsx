import { fireEvent, screen } from '@testing-library/react-native';
import { setLimit } from '@/stores/limitsStore';
import {
  buildAtis,
  buildAtisWind,
  buildMetar,
  buildTaf,
  buildTafChange,
  buildTafPeriod,
  getIsoTimeBefore,
  NOW_MS,
} from '../../../../test/builders/weather';
import { getSection, renderAirportDetail } from '../../../../test/renderAirportDetail';

const GUSTY_SCHIPHOL = {
  atis: buildAtis({ arrivalRunways: ['18R'], departureRunways: ['24'] }),
  metar: buildMetar({ windDirTrueDeg: 210, windKt: 18, gustKt: 28, windSector: { fromDeg: 180, toDeg: 240 } }),
};
const RUNWAY_USE_ROUTE = {
  'GET /airport/EHAM/runway-use': {
    arrivals: [{ runways: ['27'], aircraftCount: 3 }],
    departures: [],
    observedAt: getIsoTimeBefore(0),
  },
};

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

describe('worst wind', () => {
  it('lists the active runways, largest crosswind first', async () => {
    await renderAirportDetail('EHAM', GUSTY_SCHIPHOL);

    const titles = getSection('Worst wind')
      .getAllByText(/^Cross/)
      .map((title) => title.children.join(''));
    expect(titles).toEqual(['Cross 24 kt', 'Cross 23 kt']);
  });

  it('names the report that the wind comes from', async () => {
    await renderAirportDetail('EHAM', { metar: null, atis: buildAtis({ wind: buildAtisWind() }) });

    expect(getSection('Worst wind').getByText('ATIS 12:55Z · 12 min ago')).toBeOnTheScreen();
  });

  it('does not show a failed sensor as calm', async () => {
    await renderAirportDetail('EHAM', { metar: buildMetar({ windDirTrueDeg: null, windKt: null }) });

    expect(getSection('Worst wind').getByText('Wind not known')).toBeOnTheScreen();
  });

  it('says where a limit is exceeded', async () => {
    setLimit('crosswindKt', 20);
    await renderAirportDetail('EHAM', GUSTY_SCHIPHOL);

    expect(screen.getByText('Crosswind 24 kt on 24 now, over your 20 kt limit')).toBeOnTheScreen();
  });

  it('infers the runway from traffic where no ATIS names one', async () => {
    await renderAirportDetail('EHAM', {}, RUNWAY_USE_ROUTE);

    expect(await screen.findByText('Likely landing 27, from 3 aircraft')).toBeOnTheScreen();
  });

  it('requests no traffic when the ATIS names a runway', async () => {
    const { api } = await renderAirportDetail('EHAM', GUSTY_SCHIPHOL, RUNWAY_USE_ROUTE);

    expect(api.requests.map(({ url }) => url)).toEqual(['/airport/EHAM/weather']);
  });
});

describe('MAG WND', () => {
  it('switches a magnetic wind to true', async () => {
    await renderAirportDetail('KBOS', {});

    await fireEvent.press(screen.getByRole('button', { name: 'MAG WND' }));

    expect(screen.getByLabelText('270 degrees true, 12 knots')).toBeOnTheScreen();
  });

  it('returns to the automatic mode', async () => {
    await renderAirportDetail('KBOS', {});
    await fireEvent.press(screen.getByRole('button', { name: 'MAG WND' }));

    await fireEvent.press(screen.getByRole('button', { name: 'Reset to automatic' }));

    expect(screen.getByLabelText('284 degrees magnetic, 12 knots')).toBeOnTheScreen();
  });

  it('shows the variation', async () => {
    await renderAirportDetail('KBOS', {});

    expect(screen.getByText('Variation 13.9°W')).toBeOnTheScreen();
  });
});

describe('forecast hour', () => {
  const temporary = [buildTafChange({ windDirTrueDeg: 273, windKt: 25, gustKt: 40 })];
  const taf = buildTaf([
    buildTafPeriod('12:00', '15:00'),
    buildTafPeriod('15:00', '17:00', { windDirTrueDeg: 93, windKt: 15, temporary }),
  ]);

  async function select15Z() {
    await renderAirportDetail('EHAM', { atis: buildAtis({ arrivalRunways: ['18R'] }), taf });
    await fireEvent.press(screen.getByRole('radio', { name: '15Z, VFR' }));
  }

  it('moves the runway components to that hour, marked as forecast', async () => {
    await select15Z();

    expect(getSection('Worst wind').getByText('Forecast for 15Z')).toBeOnTheScreen();
    expect(getSection('Worst wind').getByText('Cross 15 kt')).toBeOnTheScreen();
  });

  it('does not hide a stronger temporary wind', async () => {
    await select15Z();

    expect(screen.getByText('At times: 273°T 25 G40 kt · cross 40 kt on 18R')).toBeOnTheScreen();
  });

  it('steps to the next hour', async () => {
    await select15Z();

    await fireEvent.press(screen.getByRole('button', { name: 'Next hour' }));

    expect(getSection('TAF').getByText('Forecast 16Z')).toBeOnTheScreen();
  });

  it('returns to the reported wind', async () => {
    await select15Z();

    await fireEvent.press(screen.getByRole('button', { name: 'Back to now' }));

    expect(getSection('Worst wind').getByText('METAR 12:55Z · 12 min ago')).toBeOnTheScreen();
  });

  it.each([
    ['Expired', buildTaf([buildTafPeriod('06:00', '12:00')])],
    ['Cancelled', buildTaf(undefined, { cancelled: true })],
  ])('is not offered for a TAF that is %s', async (status, invalidTaf) => {
    await renderAirportDetail('EHAM', { taf: invalidTaf });

    expect(getSection('TAF').getByText(status)).toBeOnTheScreen();
    expect(getSection('TAF').queryAllByRole('radio')).toEqual([]);
  });
});
