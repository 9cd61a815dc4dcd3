import { screen, userEvent } from '@testing-library/react-native';
import { getAirframes, insertAirframe } from '@/stores/history/airframeStore';
import { buildAirframe } from '../../../test/builders/history';
import { buildAircraftPosition } from '../../../test/builders/traffic';
import { renderScreen } from '../../../test/renderScreen';
import { AddToHistoryButton } from './AddToHistoryButton';

const renderButton = () => renderScreen(<AddToHistoryButton position={buildAircraftPosition()} />);

describe('AddToHistoryButton', () => {
  it('adds the aircraft', async () => {
    await renderButton();
    await userEvent.press(screen.getByRole('button', { name: 'Add to History' }));
    expect(getAirframes()).toMatchObject([{ icao24: '484a12', registration: 'PH-BXA' }]);
  });

  it('opens an aircraft that is in History', async () => {
    insertAirframe(buildAirframe());
    const { navigation } = await renderButton();
    await userEvent.press(screen.getByRole('button', { name: 'In History' }));
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Airframe', params: { icao24: '484a12' } });
  });
});
