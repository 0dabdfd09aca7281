import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { ColorSchemeName, HostInstance } from 'react-native';

import type { FileCache, FileExchange } from './files';
import type { HealthStore } from './health-store';
import type { ScannerLink } from './scanner-link';
import type { DeviceStorage } from './storage';

type Unsubscribe = () => void;

export interface NetworkMonitor {
    /** Calls listener with the current state and after each change. */
    watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type ServerEventName = 'scan_changed' | 'scanner_changed';

export interface ServerEvents {
    /** Keeps a socket open until unsubscribed. getAccessToken runs before each connection. */
    watchEvents(
        getAccessToken: () => Promise<string>,
        listener: (eventName: ServerEventName) => void,
    ): Unsubscribe;
}

export interface Region {
    /** BCP 47 tag, for date and number formats. */
    languageTag: string;
    timeZone: string;
    units: 'metric' | 'imperial';
}

export interface Device {
    readonly appVersion: string;
    getRegion(): Region;
    createUuid(): string;
    openSettings(): Promise<void>;
    playHaptic(): Promise<void>;
    /** Sets the scheme of the system's dialogs and controls. unspecified follows the phone. */
    setColorScheme(colorScheme: ColorSchemeName): void;
    /** Keeps the screen on until the returned function is called. */
    keepScreenAwake(): () => void;
}

export interface Speech {
    speakText(text: string): Promise<void>;
    stopSpeech(): Promise<void>;
}

export interface ScreenReader {
    /** Speaks message after any announcement in progress. */
    announceMessage(message: string): void;
    moveFocus(element: HostInstance): void;
}

export interface MailComposer {
    isAvailable(): Promise<boolean>;
    /** Opens a prefilled email to the support address. */
    composeSupportMail(subject: string, body: string): Promise<'sent' | 'cancelled' | 'unknown'>;
}

export interface ViewerHostHandle {
    postMessage(message: string): void;
}

export interface ViewerHostProps {
    ref: Ref<ViewerHostHandle>;
    html: string;
    onMessage(message: string): void;
    /** The system ended the page's process; the host must be mounted again. */
    onProcessGone(): void;
}

/** The system's date picker, open while mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
    label: string;
    date: string;
    maximumDate: string;
    onChange(date: string): void;
    onClose(): void;
}

/** Everything that the app takes from the phone and the network. An entry point supplies it. */
export interface Services {
    httpDefaults: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
    openStorage(): Promise<DeviceStorage>;
    serverEvents: ServerEvents;
    networkMonitor: NetworkMonitor;
    fileCache: FileCache;
    fileExchange: FileExchange;
    scannerLink: ScannerLink;
    healthStore: HealthStore;
    device: Device;
    speech: Speech;
    screenReader: ScreenReader;
    mailComposer: MailComposer;
    ViewerHost: ComponentType<ViewerHostProps>;
    DatePicker: ComponentType<DatePickerProps>;
}
