export { ScanProgressScreen as default } from '@/screens/scan-progress';
