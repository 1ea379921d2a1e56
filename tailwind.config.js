const palette = require('./src/theme/palette.json');

const kebab = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(palette.light).map((role) => [kebab(role), `var(--${role})`])),
      // Phones take the first of each and fall back by themselves; browsers would fall back to a serif.
      fontFamily: { hand: ['Kalam_700Bold', 'Geist_700Bold', 'sans-serif'], sans: ['Geist_400Regular', 'sans-serif'] },
      borderRadius: { card: '16px' },
    },
  },
};
