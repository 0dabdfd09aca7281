export { ScanDetailScreen as default } from '@/screens/scan-detail';
