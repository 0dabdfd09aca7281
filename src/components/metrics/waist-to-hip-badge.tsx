import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/primitives/badge';
import { getWaistToHipRange } from '@/helpers/waist-to-hip';
import { useProfile } from '@/queries/profile';

export const RANGE_COLORS = { healthy: 'accent', moderate: 'warning', high: 'danger' } as const;

/** Names the range of ratio for the sex of the person shown. */
export function WaistToHipBadge({ ratio }: { ratio: number }): ReactNode {
    const { t } = useTranslation('measure');
    const profile = useProfile();
    if (!profile) {
        return null;
    }
    const range = getWaistToHipRange(ratio, profile.sex);
    return <Badge label={t(`ranges.${range}`)} fill={RANGE_COLORS[range]} />;
}
