const palette = require('./src/theme/palette.json');

const kebab = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(palette.light).map((role) => [kebab(role), `var(--${role})`])),
      fontFamily: { hand: 'Kalam_700Bold', sans: 'Geist_400Regular' },
      borderRadius: { card: '16px' },
    },
  },
};
