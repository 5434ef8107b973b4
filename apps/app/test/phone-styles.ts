import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
  {
    cwd: `${__dirname}/..`,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Turns class names into a phone's styles, as Metro does. NativeWind forgets them before each test. */
export function loadPhoneStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
