import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SampleProfile } from '@/api/types';
import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { TitledScreen } from '@/components/layout/titled-screen';
import { IconTile } from '@/components/primitives/icon-tile';
import { useSamples } from '@/queries/samples';
import { useSampleMode } from '@/session/hooks';

import { SAMPLE_CARD_HEIGHT, SampleCard } from './components/sample-card';

export function SamplesScreen(): ReactNode {
    const { t } = useTranslation(['samples', 'common']);
    const samplesQuery = useSamples();
    const { sample: activeSample, enterSample } = useSampleMode();
    const [hasSelection, setHasSelection] = useState(false);

    // The tabs are protected routes, which exist only after sample mode has rendered.
    useEffect(() => {
        if (hasSelection && activeSample) {
            router.dismissTo('/');
        }
    }, [hasSelection, activeSample]);

    function selectSample(sample: SampleProfile): void {
        enterSample(sample);
        setHasSelection(true);
    }

    function renderSamples(samples: SampleProfile[]): ReactNode {
        if (samples.length === 0) {
            return (
                <EmptyState
                    illustration={<IconTile icon={Hourglass} size="large" />}
                    title={t('empty.title')}
                    message={t('empty.message')}
                >
                    <Button
                        label={t('common:actions.retry')}
                        isPending={samplesQuery.isFetching}
                        onPress={samplesQuery.refetch}
                    />
                </EmptyState>
            );
        }
        return samples.map((sample) => (
            <SampleCard key={sample.id} sample={sample} onPress={() => selectSample(sample)} />
        ));
    }

    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            <QueryBoundary
                query={samplesQuery}
                skeleton={
                    <Skeleton>
                        <SkeletonBlock height={SAMPLE_CARD_HEIGHT} />
                        <SkeletonBlock height={SAMPLE_CARD_HEIGHT} />
                        <SkeletonBlock height={SAMPLE_CARD_HEIGHT} />
                    </Skeleton>
                }
            >
                {renderSamples}
            </QueryBoundary>
        </TitledScreen>
    );
}
