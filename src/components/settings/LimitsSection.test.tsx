import { fireEvent, screen } from '@testing-library/react-native';
import { setLimit, useLimitsStore } from '@/stores/limitsStore';
import { updateSettings } from '@/stores/settingsStore';
import { renderScreen } from '../../../test/renderScreen';
import { LimitsSection } from './LimitsSection';

describe('LimitsSection', () => {
  it('starts with all four limits off', async () => {
    await renderScreen(<LimitsSection />);

    expect(screen.getAllByLabelText(/ limit$/)).toHaveLength(4);
    expect(screen.queryByText(/^Warn/)).toBeNull();
  });

  it('turns a limit on and raises it', async () => {
    await renderScreen(<LimitsSection />);

    await fireEvent(screen.getByLabelText('Crosswind limit'), 'valueChange', true);
    await fireEvent.press(screen.getByRole('button', { name: 'Increase crosswind limit' }));

    expect(useLimitsStore.getState().crosswindKt).toBe(16);
  });

  it('steps a limit that was set in kilometres to the next value in miles', async () => {
    setLimit('visibilityM', 5000);
    updateSettings({ visibilityUnit: 'sm' });
    await renderScreen(<LimitsSection />);

    await fireEvent.press(screen.getByRole('button', { name: 'Decrease visibility limit' }));

    expect(screen.getByText('3 SM')).toBeOnTheScreen();
  });
});
