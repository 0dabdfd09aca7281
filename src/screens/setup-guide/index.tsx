import type { ReactNode } from 'react';

import { ReadOnlyGuide } from '@/components/guide/read-only-guide';
import { SETUP_STEPS } from '@/components/guide/steps';

export function SetupGuideScreen(): ReactNode {
    return <ReadOnlyGuide steps={SETUP_STEPS} />;
}
