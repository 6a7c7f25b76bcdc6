import { createInstance } from 'i18next';

import { en } from '@/locales/en';
import { formatInteger } from '@/utils/numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { grouped: number };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text; the PDF escapes its own HTML.
  interpolation: { escapeValue: false },
});

// `{{count, grouped}}` prints a number with Indian digit grouping.
i18n.services.formatter?.add('grouped', formatInteger);

/** Translates outside React. Components use `useTranslation`. */
export const t = i18n.t;
