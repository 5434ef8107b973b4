import { WebView } from '@expo/dom-webview';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import '@/src/i18n';

import type { EditorHandle } from './CodeEditor';
import { CodePanel } from './CodePanel';

const CODE = 'SELECT "id"\nFROM orders';

const webView = () => screen.UNSAFE_getByType(WebView);

function open() {
  const props = { editorRef: createRef<EditorHandle>(), onType: jest.fn(), onRun: jest.fn() };
  render(<CodePanel language="sql" tables={[]} code={CODE} {...props} />);
  return props;
}

test("on a phone the editor gets the code in Expo's own web view, and typing comes back", async () => {
  const { onType } = open();
  const { injectedJavaScriptObject, onMessage } = webView().props;
  expect(injectedJavaScriptObject.initialProps.props.code).toBe(CODE);

  const call = { actionId: 'onEvent', args: [{ kind: 'typed', code: 'FROM orders o' }, 1] };
  const data = JSON.stringify({ type: '$$native_action', data: call });
  await act(async () => onMessage({ nativeEvent: { data } }));
  expect(onType).toHaveBeenCalledWith('FROM orders o');
});

test("when Android ends the web view's process, a new editor takes over the code and the buttons", () => {
  const { editorRef } = open();
  const [deadView, deadHandle] = [webView(), editorRef.current];
  act(() => deadView.props.onRenderProcessGone());

  expect(webView() === deadView).toBe(false);
  expect(webView().props.injectedJavaScriptObject.initialProps.props.code).toBe(CODE);
  expect([null, deadHandle].includes(editorRef.current)).toBe(false);
});
