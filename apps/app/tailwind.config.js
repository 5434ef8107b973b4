const palette = require('./src/theme/palette.json');

const variables = (theme) =>
  Object.fromEntries(Object.entries(theme).map(([token, colour]) => [`--${token}`, colour]));
const themed = Object.fromEntries(
  Object.keys(palette.light).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components,src}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a touch screen, hover would stick to whatever was last tapped.
  future: { hoverOnlyWhenSupported: true },
  theme: {
    extend: {
      colors: { ...themed, ...palette.fixed },
      keyframes: {
        fade: { from: { opacity: '0' } },
        rise: { from: { opacity: '0', transform: 'translateY(20px)' } },
      },
      animation: { fade: 'fade 250ms ease-out', rise: 'rise 250ms ease-out' },
      transitionTimingFunction: { spring: 'cubic-bezier(0.3, 1.25, 0.5, 1)' },
      borderRadius: {
        option: '12px',
        panel: '16px',
        input: '20px',
        cover: '28px',
        card: '32px',
        dialog: '40px',
        group: '48px',
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) }),
  ],
};
