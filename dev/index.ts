import { registerApp } from '@/root';

import { Platform } from 'react-native';

// Native modules throw on import in a browser, so only one of the two modules may be evaluated.
registerApp(
    Platform.OS === 'web'
        ? require('./preview').createPreviewServices()
        : require('./phone').createPhoneServices(),
);
