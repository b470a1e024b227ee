import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { refreshPermission } from '../../notifications/permission';
import { DeliveryBanner } from './DeliveryBanner';

test('a denied permission leads to the system settings, until it is granted', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  getPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  await refreshPermission();
  render(<DeliveryBanner />);
  fireEvent.press(screen.getByText('Open system settings'));
  expect(openSettings).toHaveBeenCalled();

  await act(refreshPermission);
  expect(screen.queryByText('Open system settings')).toBeNull();
});
