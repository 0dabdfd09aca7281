import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { LargeTitle } from '@/components/layout/large-title';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useScans } from '@/queries/scans';
import { useSampleMode } from '@/session/hooks';

import { EmptyScans } from './components/empty-scans';
import { ScanList } from './components/scan-list';

function ScansSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={120} />
            <SkeletonBlock height={24} width="40%" />
            <SkeletonBlock height={100} />
            <SkeletonBlock height={100} />
            <SkeletonBlock height={100} />
        </Skeleton>
    );
}

export function ScansScreen(): ReactNode {
    const { t } = useTranslation();
    const scansQuery = useScans();
    const { data: scans, refetch } = scansQuery;
    const { sample, exitSample } = useSampleMode();
    // In a sample the tabs are the only route, so the default action would close the app.
    useAndroidBackButton(useIsFocused() && sample !== null, exitSample);
    return (
        <Screen isTab>
            {scans && scans.length > 0 ? (
                <ScanList scans={scans} refetchScans={refetch} />
            ) : (
                <ScreenBody>
                    <LargeTitle title={t('tabs.index')} />
                    <QueryBoundary query={scansQuery} skeleton={<ScansSkeleton />}>
                        {() => <EmptyScans />}
                    </QueryBoundary>
                </ScreenBody>
            )}
        </Screen>
    );
}
