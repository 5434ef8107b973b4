import { textChannel } from '../page/channels';
import { connectPage, type PageConnection, type PhoneSettings } from '../page/protocol';
import type { PageEvents } from './hosted-engine';

export interface WebViewConnection extends PageConnection {
  /** Takes each text that the web view posts. */
  receive: (text: string) => void;
}

/** The app's end of the line to the page in a phone's web view. */
export function connectWebView(
  post: (text: string) => void,
  settings: PhoneSettings,
  { statusChanged, spoilt }: PageEvents,
): WebViewConnection {
  let listener: ((text: string) => void) | undefined;
  const channel = textChannel(post, (receive) => {
    listener = receive;
  });
  const connection = connectPage(channel, {
    settings: () => settings,
    // WebKit lets an ended worker's WebAssembly run on, so the whole web view must go.
    statusChanged: (language, status) =>
      status === 'aborted' ? spoilt() : statusChanged(language, status),
  });
  return { ...connection, receive: (text) => listener?.(text) };
}
