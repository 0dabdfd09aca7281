import { randomUUID } from 'node:crypto';

import type { ColorSchemeName } from 'react-native';

import type { Device, MailComposer, Region, Speech } from '@/services/services';

export class FakeDevice implements Device {
    readonly appVersion = '1.2.3';
    region: Region = { languageTag: 'en-US', timeZone: 'UTC', units: 'metric' };
    colorScheme: ColorSchemeName = 'unspecified';
    openSettingsCount = 0;
    hapticCount = 0;
    wakeLockCount = 0;

    getRegion(): Region {
        return this.region;
    }

    createUuid(): string {
        return randomUUID();
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1;
    }

    async playHaptic(): Promise<void> {
        this.hapticCount += 1;
    }

    setColorScheme(colorScheme: ColorSchemeName): void {
        this.colorScheme = colorScheme;
    }

    keepScreenAwake(): () => void {
        this.wakeLockCount += 1;
        return () => {
            this.wakeLockCount -= 1;
        };
    }
}

export class FakeSpeech implements Speech {
    readonly spokenTexts: string[] = [];
    stopCount = 0;

    async speakText(text: string): Promise<void> {
        this.spokenTexts.push(text);
    }

    async stopSpeech(): Promise<void> {
        this.stopCount += 1;
    }
}

type MailResult = Awaited<ReturnType<MailComposer['composeSupportMail']>>;

export class FakeMailComposer implements MailComposer {
    hasMailApp = true;
    result: MailResult = 'sent';
    readonly composedMails: { subject: string; body: string }[] = [];

    async isAvailable(): Promise<boolean> {
        return this.hasMailApp;
    }

    async composeSupportMail(subject: string, body: string): Promise<MailResult> {
        this.composedMails.push({ subject, body });
        return this.result;
    }
}
