import { registerApp } from '@/root';

import { createPreviewServices } from './preview';

registerApp(createPreviewServices());
