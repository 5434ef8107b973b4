/** Every setting but DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://learn.example.test',
  APP_SECRET: 'a-secret-that-only-the-tests-ever-use',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Datacairn <hello@example.test>',
  BILLING_CHECKOUT_URL: 'https://pay.example.test/checkout',
  BILLING_PORTAL_URL: 'https://pay.example.test/portal',
  BILLING_WEBHOOK_SECRET: `whsec_${btoa('a-secret-for-test-webhooks')}`,
};
