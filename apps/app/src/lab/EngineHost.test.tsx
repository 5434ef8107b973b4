import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { WebView } from 'react-native-webview';
import { ENGINE_ASSETS } from '@/generated/engine-assets';
import { engine } from './engine';
import { EngineHost } from './EngineHost';

async function startUntil(event: string) {
  const ended = engine.prepare('sql', { tables: [] }).catch((error: Error) => error.message);
  const { props } = await waitFor(() => screen.UNSAFE_getByType(WebView), { timeout: 30_000 });
  await act(async () => props[event]());
  expect(await ended).toBe('The engine page was closed.');
  expect(screen.toJSON()).toBeNull();
  return props;
}

it('unpacks the engines once, and mounts a new web view after the system ends one', async () => {
  const bundled = new File(Paths.cache, 'bundled');
  bundled.create();
  bundled.write('bundled bytes');
  const downloadAsync = jest.fn(async () => ({ localUri: bundled.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync } as unknown as Asset);

  render(<EngineHost />);
  expect(screen.toJSON()).toBeNull();
  await startUntil('onContentProcessDidTerminate');
  const view = await startUntil('onRenderProcessGone');

  expect(downloadAsync).toHaveBeenCalledTimes(Object.keys(ENGINE_ASSETS).length);
  expect(await new File(view.source.uri).text()).toBe('bundled bytes');
  expect(view.source.uri).toContain(view.allowingReadAccessToURL);
  expect(view.onShouldStartLoadWithRequest({ url: 'about:srcdoc' })).toBe(true);
  expect(view.onShouldStartLoadWithRequest({ url: 'https://elsewhere.invalid/' })).toBe(false);
});
