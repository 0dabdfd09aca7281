import { registerApp } from '@/root';
import { createNativeServices } from '@/services/native';

registerApp(createNativeServices());
