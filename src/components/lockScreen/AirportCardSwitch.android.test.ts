import { fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { useAirportCardStore } from '@/stores/airportCardStore';
import { addPin } from '@/stores/pinStore';
import { buildAirport } from '../../../test/builders/weather';
import { renderScreen } from '../../../test/renderScreen';
import { AirportCardSwitch } from './AirportCardSwitch';

it('gives a pinned airport a card', async () => {
  addPin(buildAirport());
  await renderScreen(createElement(AirportCardSwitch, { icao: 'EHAM' }));

  await fireEvent(screen.getByLabelText('Show on Lock Screen'), 'valueChange', true);

  expect(useAirportCardStore.getState().codes).toEqual(['EHAM']);
});

it('is absent for an airport that is not pinned', async () => {
  await renderScreen(createElement(AirportCardSwitch, { icao: 'EHAM' }));

  expect(screen.queryByLabelText('Show on Lock Screen')).toBeNull();
});
