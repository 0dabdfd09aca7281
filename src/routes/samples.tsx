export { SamplesScreen as default } from '@/screens/samples';
