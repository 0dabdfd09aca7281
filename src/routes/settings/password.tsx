export { PasswordScreen as default } from '@/screens/settings/password';
