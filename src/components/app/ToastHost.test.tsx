import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { showToast } from '@/stores/toastStore';
import { renderScreen } from '../../../test/renderScreen';

it('dismisses the keyboard, which would cover the toast', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  showToast({ message: 'EHAM removed' });
  await renderScreen(<View />);
  expect(dismiss).toHaveBeenCalled();
});

it('announces the toast on iOS only, because Android reads its live region', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  showToast({ message: 'EHAM removed' });
  await renderScreen(<View />);
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['EHAM removed']] : []);
});
