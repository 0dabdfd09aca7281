import './covered-screens.css';

import { networkMonitor } from '@/services/native/network-monitor';
import { createServerEvents } from '@/services/native/server-events';
import { speech } from '@/services/native/speech';
import type { Services } from '@/services/services';

import { API_URL, SIMULATOR_URL } from '../settings';
import { DatePicker } from './date-picker';
import { device } from './device';
import { fileCache } from './file-cache';
import { fileExchange } from './file-exchange';
import { overrideFontScale } from './font-scale';
import { healthStore } from './health-store';
import { mailComposer } from './mail-composer';
import { PreviewScannerLink } from './scanner-link';
import { screenReader } from './screen-reader';
import { openStorage } from './storage';
import { ViewerHost } from './viewer-host';

export function createPreviewServices(): Services {
    overrideFontScale();
    return {
        httpDefaults: { baseURL: API_URL },
        openStorage,
        serverEvents: createServerEvents(API_URL),
        networkMonitor,
        fileCache,
        fileExchange,
        scannerLink: new PreviewScannerLink(SIMULATOR_URL),
        healthStore,
        device,
        speech,
        screenReader,
        mailComposer,
        ViewerHost,
        DatePicker,
    };
}
