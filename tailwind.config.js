const { PALETTES } = require('./constants/theme');

// ThemeRoot defines one CSS variable for each token, with the value of the active palette.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  safelist: ['dark'],
  theme: {
    extend: {
      colors,
      borderRadius: { field: '14px', card: '18px', sheet: '28px' },
      spacing: { control: '52px' },
    },
  },
};
