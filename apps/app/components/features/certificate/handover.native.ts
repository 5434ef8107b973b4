import { certificateFileName, certificateHtml } from '@datacairn/core/certificate';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { FONT_FILES, type FontFile, type Script } from '@/src/theme/font-files';

import type { Handover } from './types';

const FAMILIES: Record<Script, string> = {
  latin: 'Be Vietnam Pro',
  greekCyrillic: 'Noto Sans',
  arabic: 'Noto Sans Arabic',
};

/** On iOS the printing web view cannot read local files, so each font travels inside the page. */
async function fontFace({ typeface, script, asset }: FontFile): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  const family = typeface === 'monoBold' ? 'JetBrains Mono' : FAMILIES[script];
  const source = `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  return `@font-face{font-family:'${family}';font-weight:${typeface === 'regular' ? 400 : 700};src:url(${source})}`;
}

export const handover: Handover = {
  async savePdf(certificate, layout) {
    const printed = FONT_FILES.filter(({ typeface }) =>
      ['regular', 'bold', 'monoBold'].includes(typeface),
    );
    const html = certificateHtml(layout, (await Promise.all(printed.map(fontFace))).join(''));
    const { uri } = await printToFileAsync({
      html,
      width: Math.round(layout.width),
      height: Math.round(layout.height),
    });
    const named = new File(Paths.cache, certificateFileName(certificate));
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareLink(url) {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return true;
  },
};
