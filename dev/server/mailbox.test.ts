import { expect, onTestFinished, test } from 'vitest';
import { startMailbox, type ReceivedMail } from './mailbox';
import { stackForTests } from './test/stack';

const { url, mailbox, visitor } = await stackForTests();

const requestCode = (email: string) => visitor.post('/auth/email/request', { email });

test('a code travels over SMTP to the mailbox, shows on its page and signs in', async () => {
  const email = 'ada@example.test';
  await requestCode(email);
  const [mail] = (await (await fetch(`${url}/dev/mail.json?to=${email}`)).json()) as [ReceivedMail];

  expect(mail).toMatchObject({ to: email, subject: 'Your Datacairn sign-in code' });
  expect(mail.text).toContain('expires in 10 minutes');
  expect(await (await fetch(`${url}/dev/mail`)).text()).toContain(`<h2>${mail.code}</h2>`);
  expect((await visitor.post('/auth/email/verify', { email, code: mail.code })).status).toBe(200);
});

test("a mail outage is reported, spares the last code and uses up none of the hour's five", async () => {
  const email = 'grace@example.test';
  await requestCode(email);
  await mailbox.close();
  for (let again = 0; again < 6; again++)
    expect(await requestCode(email)).toMatchObject({ status: 503, code: 'mail_unavailable' });
  expect(
    (await visitor.post('/auth/email/verify', { email, code: mailbox.received(email)[0]?.code }))
      .status,
  ).toBe(200);

  const restarted = await startMailbox({ port: mailbox.port });
  onTestFinished(() => restarted.close());
  expect((await requestCode(email)).status).toBe(204);
  expect(restarted.received(email)).toHaveLength(1);
});
