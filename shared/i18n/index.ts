import { createInstance, type i18n as I18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './locales/en/account.json';
import auth from './locales/en/auth.json';
import backtests from './locales/en/backtests.json';
import broker from './locales/en/broker.json';
import builder from './locales/en/builder.json';
import charts from './locales/en/charts.json';
import common from './locales/en/common.json';
import conditions from './locales/en/conditions.json';
import deployments from './locales/en/deployments.json';
import instruments from './locales/en/instruments.json';
import luck from './locales/en/luck.json';
import orders from './locales/en/orders.json';
import portfolio from './locales/en/portfolio.json';
import scanners from './locales/en/scanners.json';
import strategies from './locales/en/strategies.json';
import technicals from './locales/en/technicals.json';

const en = {
  account,
  auth,
  backtests,
  broker,
  builder,
  charts,
  common,
  conditions,
  deployments,
  instruments,
  luck,
  orders,
  portfolio,
  scanners,
  strategies,
  technicals,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n: I18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
