export { LogInScreen as default } from '@/screens/auth/log-in';
