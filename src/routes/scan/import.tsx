export { ScanImportScreen as default } from '@/screens/scan-import';
