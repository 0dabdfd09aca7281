import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/types';
import { Button } from '@/components/buttons/button';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Text } from '@/components/primitives/text';
import { useContours } from '@/queries/contours';
import { useIsOffline } from '@/session/hooks';

import type { History } from '../history';

import { ContourOverlay, OVERLAY_SIZE } from './contour-overlay';

/** Loads the contours of the latest scan and the baseline, and shows them or the loading state. */
export function CrossSection({ site, history }: { site: Site; history: History }): ReactNode {
    const { t } = useTranslation(['measure', 'common']);
    const isOffline = useIsOffline();
    const latestQuery = useContours(history.latestScan);
    const baselineQuery = useContours(history.earlierBaselineScan);

    if (latestQuery.data && (baselineQuery.data || !history.earlierBaselineScan)) {
        return (
            <ContourOverlay
                site={site}
                latestContours={latestQuery.data}
                baselineContours={baselineQuery.data}
            />
        );
    }

    const failedQueries = [latestQuery, baselineQuery].filter(({ isError }) => isError);
    if (failedQueries.length === 0) {
        return (
            <Skeleton>
                <SkeletonBlock width={OVERLAY_SIZE} height={OVERLAY_SIZE} />
            </Skeleton>
        );
    }
    return (
        <>
            <Text variant="caption" color="secondaryText" isCentered>
                {t(isOffline ? 'crossSection.offline' : 'crossSection.error')}
            </Text>
            <Button
                label={t('common:actions.retry')}
                variant="secondary"
                size="small"
                onPress={() => failedQueries.forEach((query) => query.refetch())}
            />
        </>
    );
}
