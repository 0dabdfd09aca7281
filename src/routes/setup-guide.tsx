export { SetupGuideScreen as default } from '@/screens/setup-guide';
