import { Linking, Share } from 'react-native';
import { nativeLinks } from './links';

test('opens a link without asking first, and passes a failure on', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(nativeLinks.open('https://maps.test')).rejects.toThrow();
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.test');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('opens the app’s page in the system settings', async () => {
  await nativeLinks.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a dismissed share sheet is no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(nativeLinks.share('牛丼屋')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: '牛丼屋' });
});
