import { ENGINE_SOURCES } from '@datacairn/lab/policy';
import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

type Directives = Record<string, string[]>;

const SELF = "'self'";
const NONE = "'none'";
const INLINE = "'unsafe-inline'";

/** No inline or foreign script can run, which is what keeps the token in browser storage safe. */
export const WEB_APP_POLICY: Directives = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, ...ENGINE_SOURCES.scriptSrc],
  workerSrc: [SELF, ...ENGINE_SOURCES.workerSrc],
  // React Native for Web and CodeMirror write their styles at run time.
  styleSrc: [SELF, INLINE],
  imgSrc: [SELF, 'data:', 'blob:'],
  objectSrc: [NONE],
};

export const VERIFICATION_PAGE_POLICY: Directives = { styleSrc: [INLINE], imgSrc: ['data:'] };

/** Helmet's headers, under a content security policy that allows only what `allowed` names. */
export function securityHeaders(allowed: Directives = {}): onRequestHookHandler {
  const directives = {
    defaultSrc: [NONE],
    baseUri: [NONE],
    frameAncestors: [NONE],
    formAction: [SELF],
    ...allowed,
  };
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: { action: 'deny' },
    // Google's sign-in pop-up hands its result to the window that opened it.
    crossOriginOpenerPolicy: false,
  });
  return (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => {
      done();
    });
  };
}
