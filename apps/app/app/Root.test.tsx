import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { backendBilling } from '@/src/services/billing.service';
import { GOOGLE_ENDPOINTS } from '@/src/services/google.service';
import { sessionVault } from '@/src/storage/session-vault';
import { loadPhoneStyles } from '@/test/phone-styles';

import { Root } from './Root';

const serverUrl = process.env.SERVER_URL!;
const services = {
  serverUrl,
  billing: backendBilling,
  crashReporter: undefined,
  googleEndpoints: GOOGLE_ENDPOINTS,
};
const patiently = { timeout: 40_000 };

const seen = (text: string | RegExp) => screen.findAllByText(text, {}, patiently);
const press = async (text: string | RegExp) => fireEvent.press((await seen(text))[0]);
const pressLabel = async (label: string) =>
  fireEvent.press(await screen.findByLabelText(label, {}, patiently));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

beforeEach(loadPhoneStyles);

test('a learner signs in, walks through the main screens, and is still signed in after a restart', async () => {
  const email = `${Math.random().toString(36).slice(2)}@example.com`;
  render(<Root services={services} />);
  await type('E-mail address', email);
  await press('Send me a code');
  await seen('Check your inbox');
  const { data: mails } = await axios.get(`${serverUrl}/dev/mail.json`, { params: { to: email } });
  await type('Sign-in code', mails[0].code);
  await type('Name', 'Mira Keller');
  await press('Continue');
  await press('Start learning');
  await seen('SUGGESTED FOR YOU');
  expect(await sessionVault.read()).toContain(email);

  await press('Practice');
  await press('Playground');
  await seen('Run');
  await press('Profile');
  await press('Subscription');
  await seen('Subscribe');
  await pressLabel('Close');

  await press('Catalogue');
  await press('View course');
  await press('Start');
  await seen('Step 1/5');
  await press('Next');
  await seen('Your task');
  await pressLabel('Quiz');
  await seen('Question 1 of 5');

  screen.unmount();
  render(<Root services={services} />);
  await seen('CONTINUE WHERE YOU LEFT OFF');
});
