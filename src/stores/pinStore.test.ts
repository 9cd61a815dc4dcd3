import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { buildAirport } from '../../test/builders/weather';
import { pinAirport, unpinAirport } from './pinActions';
import { addPin, getPinnedAirports, movePin, updatePinsFromTable, usePinStore } from './pinStore';
import { useToastStore } from './toastStore';

const pinCodes = (...codes: string[]) => codes.forEach((icao) => addPin(buildAirport({ icao })));
const getPinnedCodes = () => getPinnedAirports().map(({ icao }) => icao);

/** Loads fresh copies of the stores from the same storage, as a launch does. */
async function loadPinsAtLaunch() {
  let airports: unknown;
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    const pinStore = require('./pinStore');
    await require('./persistedStore').loadPersistedStores();
    airports = pinStore.getPinnedAirports();
  });
  return airports;
}

describe('pins', () => {
  it('keeps pins in the order in which they were added', () => {
    pinCodes('KJFK', 'EHAM');

    expect(getPinnedCodes()).toEqual(['KJFK', 'EHAM']);
  });

  it('pins an airport once', () => {
    pinCodes('KJFK', 'KJFK');

    expect(getPinnedCodes()).toEqual(['KJFK']);
  });

  it('refuses the 31st pin with a message', () => {
    pinCodes(...range(100, 130).map((index) => `K${index}`));

    expect(pinAirport(buildAirport())).toBe(false);
    expect(getPinnedCodes()).toHaveLength(30);
    expect(useToastStore.getState().toast?.message).toContain('limit of 30 pins');
  });

  it.each([
    [0, ['EHAM', 'KJFK', 'VHHH']],
    [2, ['KJFK', 'VHHH', 'EHAM']],
    [-1, ['EHAM', 'KJFK', 'VHHH']],
  ])('moves a pin to index %i', (toIndex, expectedCodes) => {
    pinCodes('KJFK', 'EHAM', 'VHHH');

    movePin('EHAM', toIndex);

    expect(getPinnedCodes()).toEqual(expectedCodes);
  });

  it('restores the position of a removed pin on Undo', () => {
    pinCodes('KJFK', 'EHAM', 'VHHH');
    unpinAirport(buildAirport({ icao: 'EHAM' }));

    useToastStore.getState().toast?.action?.onPress();

    expect(getPinnedCodes()).toEqual(['KJFK', 'EHAM', 'VHHH']);
  });

  it('copies the records again when the table version has changed', () => {
    usePinStore.setState({ tableVersion: 'previous', airports: [buildAirport({ name: 'Former name' })] });

    updatePinsFromTable();

    expect(getPinnedAirports()[0]?.name).toBe('Amsterdam Schiphol');
  });

  it('leaves the records alone while the table version is unchanged', () => {
    addPin(buildAirport({ name: 'Stored name' }));

    updatePinsFromTable();

    expect(getPinnedAirports()[0]?.name).toBe('Stored name');
  });

  it('keeps a pin whose airport has left the table', () => {
    usePinStore.setState({ tableVersion: 'previous', airports: [buildAirport({ icao: 'ZZZZ' })] });

    updatePinsFromTable();

    expect(getPinnedCodes()).toEqual(['ZZZZ']);
  });

  it('rebuilds damaged pins from their codes', async () => {
    const data = { airports: [{ icao: 'KJFK', runways: 'damaged' }, 7, { icao: 'EHAM' }] };
    await AsyncStorage.setItem('pins', JSON.stringify({ version: 1, data }));

    expect(await loadPinsAtLaunch()).toMatchObject([{ name: 'John F. Kennedy Intl' }, { name: 'Amsterdam Schiphol' }]);
  });
});
