export { AccountScreen as default } from '@/screens/settings/account';
