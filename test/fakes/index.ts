import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { FakeDatePicker } from './date-picker';
import { FakeDevice, FakeMailComposer, FakeSpeech } from './device';
import { FakeFileCache, FakeFileExchange } from './files';
import { FakeHealthStore } from './health-store';
import { FakeNetworkMonitor, FakeServerEvents } from './network';
import { FakeScannerLink } from './scanner-link';
import { FakeScreenReader } from './screen-reader';
import { FakeKeyValueStore, FakeTokenStore } from './storage';
import { createFakeViewerHost, type FakeViewerPage } from './viewer-host';

export interface FakeServices extends Services {
    storage: { keyValueStore: FakeKeyValueStore; tokenStore: FakeTokenStore };
    serverEvents: FakeServerEvents;
    networkMonitor: FakeNetworkMonitor;
    fileCache: FakeFileCache;
    fileExchange: FakeFileExchange;
    scannerLink: FakeScannerLink;
    healthStore: FakeHealthStore;
    device: FakeDevice;
    speech: FakeSpeech;
    screenReader: FakeScreenReader;
    mailComposer: FakeMailComposer;
    /** One entry for each mounted ViewerHost, in mount order. */
    viewerPages: FakeViewerPage[];
}

/** Creates one phone's services. Rendering the app again with the same object is a relaunch. */
export function createFakeServices(httpDefaults: Services['httpDefaults']): FakeServices {
    const storage = { keyValueStore: new FakeKeyValueStore(), tokenStore: new FakeTokenStore() };
    const viewerPages: FakeViewerPage[] = [];
    return {
        httpDefaults,
        storage,
        openStorage: async () => storage,
        serverEvents: new FakeServerEvents(),
        networkMonitor: new FakeNetworkMonitor(),
        fileCache: new FakeFileCache(),
        fileExchange: new FakeFileExchange(),
        scannerLink: new FakeScannerLink(),
        healthStore: new FakeHealthStore(Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect'),
        device: new FakeDevice(),
        speech: new FakeSpeech(),
        screenReader: new FakeScreenReader(),
        mailComposer: new FakeMailComposer(),
        viewerPages,
        ViewerHost: createFakeViewerHost(viewerPages),
        DatePicker: FakeDatePicker,
    };
}
