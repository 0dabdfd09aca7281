export { NewScanScreen as default } from '@/screens/new-scan';
