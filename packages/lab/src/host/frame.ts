import { fileNamed, SCRIPT_FILE } from '../engine/manifest';
import { windowChannel } from '../page/channels';
import { FRAME_HTML } from '../page/policy';
import { connectPage, type FrameHostApi, type PageConnection } from '../page/protocol';

/** One clear pixel, because browsers slow down the timers of a frame that is not displayed. */
const FRAME_STYLE = 'position:fixed;top:0;left:0;width:1px;height:1px;border:0;opacity:0';

/** Starts the engine page in a sandboxed frame. As `srcdoc`, it needs no network. */
export function openFrame(container: HTMLElement, host: FrameHostApi): PageConnection {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-scripts');
  frame.setAttribute('aria-hidden', 'true');
  frame.inert = true;
  frame.style.cssText = FRAME_STYLE;
  frame.srcdoc = FRAME_HTML;
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  const inside = container.appendChild(frame).contentWindow;
  if (!inside) throw new Error("The engine's container is not in the document.");

  const listening = new AbortController();
  const connection = connectPage(windowChannel(inside, listening.signal), host);
  const close = (): void => {
    connection.close();
    listening.abort();
    frame.remove();
  };

  const { sha256 } = fileNamed(SCRIPT_FILE, host.settings().manifest.page);
  const scriptSent = Promise.all([host.readFile(sha256), loaded]).then(([script]) =>
    inside.postMessage(script, '*'),
  );
  return { page: Promise.all([connection.page, scriptSent]).then(([page]) => page), close };
}
