import type { RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';

export interface MountedPage {
  /** New for each page, so that React makes a new web view for it. */
  key: number;
  view: RefObject<WebView | null>;
  uri: string;
  readableFolder: string;
  receive: (text: string) => void;
  lost: () => void;
}

/** The page that a phone's web view shows, once a lab has asked for the engine. */
export const useWebViewStore = create<{ page?: MountedPage }>(() => ({}));
