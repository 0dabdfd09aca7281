import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ReadOnlyGuide } from '@/components/guide/read-only-guide';
import { TUTORIAL_STEPS } from '@/components/guide/steps';

export function TutorialScreen(): ReactNode {
    const { t } = useTranslation('setup');
    const { next } = useLocalSearchParams<{ next?: string }>();
    const scanButton = (
        <Button
            label={t('actions.startScan')}
            variant="accent"
            onPress={() => router.replace('/scan/new')}
        />
    );
    return (
        <ReadOnlyGuide
            steps={TUTORIAL_STEPS}
            finalAction={next === 'scan' ? scanButton : undefined}
        />
    );
}
