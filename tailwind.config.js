const { FIXED_COLORS, FONT_FAMILIES, THEME_COLORS } = require('./src/constants/theme');

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapColors(colors, buildEntry) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => buildEntry(convertToKebabCase(name), value))
  );
}

function buildCssVariables(colors) {
  return mapColors(colors, (name, value) => [`--color-${name}`, value]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, so `font-bold` must not also set fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles color placeholders with gray.400, whose default lacks contrast.
      gray: { 400: 'var(--color-muted)' },
      ...mapColors(FIXED_COLORS, (name, value) => [name, value]),
      ...mapColors(THEME_COLORS.light, (name) => [name, `var(--color-${name})`]),
    },
    fontFamily: FONT_FAMILIES,
    // A phone clips the accent of Nunito's "É" when the line height is below 1.31 times the size.
    fontSize: {
      title: ['28px', '37px'],
      heading: ['20px', '27px'],
      subheading: ['17px', '23px'],
      body: ['16px', '22px'],
      input: '16px',
      label: ['14px', '20px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: {
      borderRadius: { input: '12px', card: '16px', sheet: '24px', header: '28px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildCssVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildCssVariables(THEME_COLORS.dark) },
      }),
  ],
};
