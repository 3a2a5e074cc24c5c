import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './en/accounts';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { documents } from './en/documents';
import { files } from './en/files';
import { fleet } from './en/fleet';
import { messaging } from './en/messaging';

const en = { common, dashboard, documents, fleet, files, messaging, accounts };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export { i18next };
