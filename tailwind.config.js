const palette = require('./src/libs/palette.json');

function variables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [
      `--color-${token}`,
      hex
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // No screen names this class, and Tailwind would drop the dark colours with it.
  safelist: ['dark'],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map(token => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
      // Android picks a bundled font by its family alone, so each weight is one.
      fontFamily: {
        inter: 'Inter-Regular',
        'inter-semibold': 'Inter-SemiBold',
        'inter-bold': 'Inter-Bold',
      },
      borderRadius: { control: '20px' },
      maxWidth: { readable: '680px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '.dark:root': variables(palette.dark),
      }),
  ],
};
