import type { ReactNode } from 'react';

import type { ListedScan } from '@/api/types';

import { FourViews } from './four-views';
import { Stage } from './stage';

/** The four views of one scan, at the size of its ScanViewer. */
export function FourViewGrid({ scan }: { scan: ListedScan }): ReactNode {
    return (
        <Stage size="large">
            <FourViews scan={scan} />
        </Stage>
    );
}
