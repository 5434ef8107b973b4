import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useWebViewStore } from './web-view.store';

/** The web view hands any address that is not on this list to the phone's browser. */
const NEVER_OPEN_OUTSIDE = ['*'];

/** The page itself, and its sandboxed frame. */
const LOCAL_ADDRESS = /^(file|about):/;

/** Holds the engine's web view. Mounted once at the root, so that the engine outlives screens. */
export function EngineHost(): ReactNode {
  const page = useWebViewStore((state) => state.page);
  if (!page) return null;
  // One clear pixel, because the system suspends a web view that is not on screen.
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px opacity-0">
      <WebView
        key={page.key}
        ref={page.view}
        source={{ uri: page.uri }}
        // With a process pool of its own, unmounting frees the process on iOS.
        useSharedProcessPool={false}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={page.readableFolder}
        originWhitelist={NEVER_OPEN_OUTSIDE}
        onShouldStartLoadWithRequest={({ url }) => LOCAL_ADDRESS.test(url)}
        onMessage={(event) => page.receive(event.nativeEvent.data)}
        onError={page.lost}
        onContentProcessDidTerminate={page.lost}
        onRenderProcessGone={page.lost}
      />
    </View>
  );
}
