import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: resources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes its own output.
  interpolation: { escapeValue: false },
});

/** For code outside components, with the namespace in the key: t('common:save'). */
export const { t } = i18next;
