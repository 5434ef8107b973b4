import { PHONE_PAGE } from '@datacairn/lab';
import { connectWebView, type OpenPage } from '@datacairn/lab/host';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import type { WebView } from 'react-native-webview';
import { ENGINE_MANIFEST } from '@/generated/engine-manifest';
import { directoryOf } from '@/src/storage/folder.native';
import { LAB_FILES_FOLDER } from '@/src/storage/verified-files';
import { unpackEngines } from './unpack-engines.native';
import { useWebViewStore, type MountedPage } from './web-view.store';

let pagesOpened = 0;

export const openPage: OpenPage = async (events) => {
  const engineFolder = await unpackEngines();
  const dataFolder = directoryOf(LAB_FILES_FOLDER);
  const view = createRef<WebView>();
  const settings = { manifest: ENGINE_MANIFEST, dataFolder: dataFolder.uri };
  const connection = connectWebView((text) => view.current?.postMessage(text), settings, events);

  const page: MountedPage = {
    key: ++pagesOpened,
    view,
    uri: new File(engineFolder, PHONE_PAGE).uri,
    readableFolder: dataFolder.parentDirectory.uri,
    receive: connection.receive,
    lost: events.lost,
  };
  useWebViewStore.setState({ page });

  function close(): void {
    connection.close();
    if (useWebViewStore.getState().page === page) useWebViewStore.setState({ page: undefined });
  }
  return { page: connection.page, close };
};
