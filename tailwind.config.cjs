const path = require('node:path');

const { mapValues } = require('es-toolkit');

const { colors, fonts, radii } = require('./shared/theme/tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because Expo also runs from dev/.
  content: [path.join(__dirname, '{app,features,shared}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-semibold` sets the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(colors.dark, (_, name) => `var(--${name})`),
    },
    extend: { fontFamily: fonts, borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
};
