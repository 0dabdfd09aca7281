import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0a0a0a';
const BUNDLE_IDENTIFIER = process.env.APP_BUNDLE_IDENTIFIER ?? 'app.statura';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER ?? '1';

/** Each type is linked to the account and used only to run the app. */
const collectedDataTypes = [
    'Name',
    'EmailAddress',
    'UserID',
    'Health',
    'OtherUserContent',
    'CustomerSupport',
    'OtherDataTypes',
].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

/** The union of the dependencies' manifests, which Apple does not read from static pods. */
const accessedApiTypes = Object.entries({
    UserDefaults: ['CA92.1'],
    FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    DiskSpace: ['85F4.1', 'E174.1'],
    SystemBootTime: ['35F9.1'],
}).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
}));

const config: ExpoConfig = {
    name: 'Statura',
    slug: 'statura',
    scheme: 'statura',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/images/icon.png',
    experiments: { typedRoutes: true },
    ios: {
        bundleIdentifier: BUNDLE_IDENTIFIER,
        buildNumber: BUILD_NUMBER,
        infoPlist: {
            // A development build reaches Metro and the API over HTTP on the local network.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: collectedDataTypes,
            NSPrivacyAccessedAPITypes: accessedApiTypes,
        },
    },
    android: {
        package: BUNDLE_IDENTIFIER,
        versionCode: Number(BUILD_NUMBER),
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/monochrome-icon.png',
            backgroundColor: BACKGROUND_COLOR,
        },
        permissions: [
            'android.permission.health.WRITE_WEIGHT',
            'android.permission.health.WRITE_BODY_FAT',
            'android.permission.health.WRITE_LEAN_BODY_MASS',
        ],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        ['expo-router', { root: './src/routes' }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon.png',
                imageWidth: 180,
                backgroundColor: BACKGROUND_COLOR,
            },
        ],
        [
            'expo-build-properties',
            {
                // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
                ios: { enableSceneSupport: true },
                // Health Connect needs API level 26.
                android: { minSdkVersion: 26, usesCleartextTraffic: false },
            },
        ],
        ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
        [
            'react-native-ble-plx',
            {
                neverForLocation: true,
                bluetoothAlwaysPermission:
                    'Statura uses Bluetooth to find your scanner and connect it to your Wi-Fi.',
            },
        ],
        [
            '@kingstinct/react-native-healthkit',
            {
                background: false,
                NSHealthUpdateUsageDescription:
                    'Statura saves the weight, body fat, lean mass and waist from each scan to Health.',
                NSHealthShareUsageDescription:
                    'Statura only saves your scan results to Health. It reads none of your data.',
            },
        ],
        'react-native-health-connect',
    ],
};

export default config;
