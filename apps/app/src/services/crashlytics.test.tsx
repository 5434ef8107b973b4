import { getApps } from '@react-native-firebase/app';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { CrashBoundary } from '@/components/boundary/CrashBoundary';
import '@/src/i18n';

import { ServicesContext, type AppServices } from './app-services';
import { connectCrashlytics } from './crashlytics';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  setUserId: jest.fn(() => Promise.reject(new Error('unreachable'))),
  recordError: jest.fn(),
}));

test('there is no reporter without Firebase’s configuration', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  expect(connectCrashlytics()).toBeUndefined();
});

test('a crash reaches Crashlytics’ own handler without its message', () => {
  const handler = jest.fn();
  ErrorUtils.setGlobalHandler(handler);
  connectCrashlytics();
  ErrorUtils.getGlobalHandler()(new RangeError('mira@example.com'), true);
  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ message: 'RangeError' }), true);
});

test('a failing screen is reported under the user id, and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = connectCrashlytics()!;
  const onLeave = jest.fn();
  function Broken(): never {
    throw new TypeError('Mira Keller is not a function');
  }

  crashReporter.identify('user-1');
  render(
    <ServicesContext value={{ crashReporter } as AppServices}>
      <CrashBoundary onLeave={onLeave}>
        <Broken />
      </CrashBoundary>
    </ServicesContext>,
  );
  await waitFor(() =>
    expect(recordError).toHaveBeenCalledWith(
      'crashlytics',
      expect.objectContaining({ message: 'TypeError' }),
      'TypeError',
    ),
  );
  expect(setUserId).toHaveBeenCalledWith('crashlytics', 'user-1');
  fireEvent.press(screen.getByText('Back to the start'));
  expect(onLeave).toHaveBeenCalled();
});
