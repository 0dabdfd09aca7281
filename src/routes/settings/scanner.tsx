export { ScannerSettingsScreen as default } from '@/screens/settings/scanner';
