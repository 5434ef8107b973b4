import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import '@/src/i18n';

import { CodePanel } from './CodePanel';

test('on a phone the editor gets the code in its own web view, and typing comes back', async () => {
  const onType = jest.fn();
  render(
    <CodePanel
      editorRef={createRef()}
      language="sql"
      tables={[]}
      code="FROM orders"
      onType={onType}
      onRun={jest.fn()}
    />,
  );
  const { injectedJavaScriptObject, onMessage } = screen.UNSAFE_getByType(WebView).props;
  expect(JSON.stringify(injectedJavaScriptObject)).toContain('"code":"FROM orders"');

  const call = { actionId: 'onEvent', args: [{ kind: 'typed', code: 'FROM orders o' }, 1] };
  const data = JSON.stringify({ type: '$$native_action', data: call });
  await act(async () => onMessage({ nativeEvent: { data } }));
  expect(onType).toHaveBeenCalledWith('FROM orders o');
});
