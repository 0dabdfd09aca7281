export { GraphsScreen as default } from '@/screens/graphs';
