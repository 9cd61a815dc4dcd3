import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { addPin, getPinnedAirports } from '@/stores/pinStore';
import { createSimulatedLocation, type SimulatedLocationState } from '../../dev/location/simulatedLocation';
import { buildAirport } from '../../test/builders/weather';
import { renderScreen } from '../../test/renderScreen';
import { AirportSearchScreen } from './AirportSearchScreen';

const SIX_MILES_NORTH_OF_SCHIPHOL = { lat: 52.4086, lon: 4.7639 };

function renderSearch(locationState: SimulatedLocationState = 'undetermined', position = SIX_MILES_NORTH_OF_SCHIPHOL) {
  const location = createSimulatedLocation(locationState, position);
  return renderScreen(<AirportSearchScreen />, { services: { location } });
}

const enterQuery = (query: string) => userEvent.paste(screen.getByRole('searchbox'), query);

describe('AirportSearchScreen', () => {
  it('pins a tapped result and returns to the list', async () => {
    const { navigation } = await renderSearch();
    await enterQuery(' jfk ');

    await userEvent.press(await screen.findByRole('button', { name: /^KJFK.*John F. Kennedy Intl/ }));

    expect(getPinnedAirports()).toMatchObject([{ icao: 'KJFK' }]);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Airports' } });
  });

  it('marks a result that is already pinned', async () => {
    addPin(buildAirport());
    await renderSearch();

    await enterQuery('schiphol');

    expect(await screen.findByRole('button', { name: /^EHAM.*pinned$/ })).toBeOnTheScreen();
  });

  it('names the state of an American city', async () => {
    await renderSearch();

    await enterQuery('KPRX');

    expect(await screen.findByText('Paris, TX, United States')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderSearch();

    await enterQuery('qqqq');

    expect(await screen.findByText('No airport found')).toBeOnTheScreen();
  });

  it('opens a result without pinning it at the pin limit', async () => {
    range(100, 130).forEach((index) => addPin(buildAirport({ icao: `K${index}` })));
    const { navigation } = await renderSearch();
    expect(screen.getByText(/limit of 30 pins/)).toBeOnTheScreen();
    await enterQuery('KJFK');

    await userEvent.press(await screen.findByRole('button', { name: /^KJFK/ }));

    expect(getPinnedAirports()).toHaveLength(30);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AirportDetail', params: { icao: 'KJFK' } });
  });

  it('offers the nearest airports with their distance when location is granted', async () => {
    await renderSearch('granted');

    expect(await screen.findByRole('button', { name: /^EHAM.*Schiphol.*6 NM/ })).toBeOnTheScreen();
  });

  it('asks for location only when the user taps Show nearby airports', async () => {
    await renderSearch('undetermined');

    await userEvent.press(await screen.findByRole('button', { name: /Show nearby airports/ }));

    expect(await screen.findByRole('button', { name: /^EHAM/ })).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    await renderSearch('denied');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('offers Retry when location is unavailable', async () => {
    await renderSearch('unavailable');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says when no airport is in range', async () => {
    await renderSearch('granted', { lat: 45, lon: -40 });

    expect(await screen.findByText('No airport within 250 NM.')).toBeOnTheScreen();
  });
});
