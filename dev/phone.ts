import { createNativeServices } from '@/services/native';
import type { Services } from '@/services/services';

import { API_URL, SIMULATOR_URL, SUPPORT_EMAIL } from './settings';
import { SimulatorLink } from './simulator-link';

/** Services for a development build: the phone's own, with the simulator in place of Bluetooth. */
export function createPhoneServices(): Services {
    return {
        ...createNativeServices({ apiUrl: API_URL, supportEmail: SUPPORT_EMAIL }),
        scannerLink: new SimulatorLink(SIMULATOR_URL),
    };
}
