import { render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { i18n } from '@/src/i18n';
import { ServicesContext, type AppServices } from '@/src/services/app-services';

import { CrashBoundary } from './CrashBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function Faulty(): never {
  throw new Error('At start-up');
}

test('a fault at start-up is not left behind the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ServicesContext value={{} as AppServices}>
      <CrashBoundary>
        <Faulty />
      </CrashBoundary>
    </ServicesContext>,
  );
  await screen.findByText(i18n.t('crash.title'));
  expect(hide).toHaveBeenCalled();
});
