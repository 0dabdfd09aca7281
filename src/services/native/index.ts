import { Platform } from 'react-native';

import type { Services } from '../services';
import { BluetoothScannerLink } from './bluetooth/scanner-link';
import { AndroidDatePicker, IosDatePicker } from './date-picker';
import { device } from './device';
import { fileCache, fileExchange } from './files';
import { appleHealthStore } from './health/apple-health';
import { healthConnectStore } from './health/health-connect';
import { createMailComposer } from './mail-composer';
import { networkMonitor } from './network-monitor';
import { screenReader } from './screen-reader';
import { createServerEvents } from './server-events';
import { type AppSettings, readReleaseSettings } from './settings';
import { speech } from './speech';
import { openStorage } from './storage';
import { ViewerHost } from './viewer-host';

export function createNativeServices(settings: AppSettings = readReleaseSettings()): Services {
    const isIos = Platform.OS === 'ios';
    return {
        httpDefaults: { baseURL: settings.apiUrl },
        openStorage,
        serverEvents: createServerEvents(settings.apiUrl),
        networkMonitor,
        fileCache,
        fileExchange,
        scannerLink: new BluetoothScannerLink(),
        healthStore: isIos ? appleHealthStore : healthConnectStore,
        device,
        speech,
        screenReader,
        mailComposer: createMailComposer(settings.supportEmail),
        ViewerHost,
        DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    };
}
