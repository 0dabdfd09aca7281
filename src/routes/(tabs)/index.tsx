export { ScansScreen as default } from '@/screens/scans';
