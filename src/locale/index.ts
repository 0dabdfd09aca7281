import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './resources/en/auth.json';
import capture from './resources/en/capture.json';
import common from './resources/en/common.json';
import compare from './resources/en/compare.json';
import detail from './resources/en/detail.json';
import errors from './resources/en/errors.json';
import graphs from './resources/en/graphs.json';
import imports from './resources/en/imports.json';
import measure from './resources/en/measure.json';
import metrics from './resources/en/metrics.json';
import samples from './resources/en/samples.json';
import scans from './resources/en/scans.json';
import settings from './resources/en/settings.json';
import setup from './resources/en/setup.json';
import viewer from './resources/en/viewer.json';

// Resources hold no arrays: i18next recurses through their key types without end.
const en = {
    auth,
    capture,
    common,
    compare,
    detail,
    errors,
    graphs,
    imports,
    measure,
    metrics,
    samples,
    scans,
    settings,
    setup,
    viewer,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
});
