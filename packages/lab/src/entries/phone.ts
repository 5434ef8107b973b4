/**
 * The page of a phone's web view. It alone may read files: it holds the same sandboxed frame as the
 * web app, hands it the files that it asks for, and passes the app's calls on.
 */
import { openFrame } from '../host/frame';
import { textChannel } from '../page/channels';
import { servePage, type HostApi, type PhoneSettings } from '../page/protocol';

declare const ReactNativeWebView: { postMessage: (text: string) => void };

const SHA_256 = /^[0-9a-f]{64}$/;

/** Android's `fetch` refuses `file://`. */
function readFile(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response as Blob);
    request.onerror = () => reject(new Error(`Could not read ${url}.`));
    request.send();
  });
}

function listenToApp(receive: (text: string) => void): void {
  const onMessage = (event: MessageEvent<string>): void => {
    // The app's messages have no source, unlike the frame's.
    if (!event.source) receive(event.data);
  };
  // They arrive on `window` on iOS, and on `document` on Android. Capturing sees both.
  addEventListener('message', onMessage, { capture: true });
}

const channel = textChannel((text) => ReactNativeWebView.postMessage(text), listenToApp);

servePage<HostApi<PhoneSettings>>(channel, async (app) => {
  const { manifest, dataFolder } = await app.settings();
  const engineFiles = new Set(Object.values(manifest).flatMap((part) => part.map((f) => f.sha256)));
  return openFrame(document.body, {
    settings: () => ({ manifest, oneAtATime: true }),
    statusChanged: (language, status) => void app.statusChanged.asEvent(language, status),
    readFile: async (sha256) => {
      if (!SHA_256.test(sha256)) throw new Error('Files are named by their hash.');
      return readFile(engineFiles.has(sha256) ? sha256 : dataFolder.replace(/\/?$/, `/${sha256}`));
    },
  }).page;
});
