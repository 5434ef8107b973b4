// What another entry point needs to compose a server of its own.
export type { LogSettings } from './api/logging';
export { addScope, type Api } from './api/routing';
export { systemClock, type Clock } from './clock';
export { createGoogleVerifier, type OpenIdProvider } from './gateways/google-verifier';
export { createSmtpMailer } from './gateways/smtp-mailer';
export { createServer, type Server } from './server';
export type { Services } from './services';
export { newSignInCode } from './services/email-sign-in.service';
export { readSettings } from './settings';
export { SetupError } from './setup-error';
export { exitOnStartFailure } from './start-failure';
export { markup, type Markup } from './templates/html';
