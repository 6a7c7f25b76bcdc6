import type { Config } from 'tailwindcss';

import appConfig from '../tailwind.config';

export default {
  ...appConfig,
  content: { relative: true, files: ['../src/**/*.tsx', './*.tsx'] },
} satisfies Config;
