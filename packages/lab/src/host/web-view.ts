import { textChannel } from '../page/channels';
import {
  connectPage,
  type HostApi,
  type PageConnection,
  type PhoneSettings,
} from '../page/protocol';

export interface WebViewConnection extends PageConnection {
  /** Takes each text that the web view posts. */
  receive: (text: string) => void;
}

/** The app's end of the line to the page in a phone's web view. */
export function connectWebView(
  post: (text: string) => void,
  host: HostApi<PhoneSettings>,
): WebViewConnection {
  let listener: ((text: string) => void) | undefined;
  const channel = textChannel(post, (receive) => {
    listener = receive;
  });
  return { ...connectPage(channel, host), receive: (text) => listener?.(text) };
}
