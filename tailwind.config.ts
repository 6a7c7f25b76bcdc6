import type { Config } from 'tailwindcss';

import { LIGHT_COLORS } from './src/constants/colors';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Each colour is a variable that ThemeScope sets, so no class needs a `dark:` variant.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      regular: 'Geist_400Regular',
      medium: 'Geist_500Medium',
      semibold: 'Geist_600SemiBold',
      bold: 'Geist_700Bold',
      extrabold: 'Geist_800ExtraBold',
      accent: 'Fraunces_400Regular_Italic',
    },
    // Android selects a weight by font file, so `font-bold` names a family instead of a weight.
    fontWeight: {},
  },
} satisfies Config;
