import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/notice';
import { MAXIMUM_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import type { ScanDeletion } from '@/hooks/use-scan-deletion';
import { useServices } from '@/services/context';
import { useIsOffline } from '@/session/hooks';

import type { Progress, Stage } from '../progress';
import { useCurrentTimeMs } from '../use-current-time';
import { CancelButton } from './cancel-button';
import { ProgressHeader } from './progress-header';
import { ProgressPanel } from './progress-panel';
import { type ScanSource, StepList } from './step-list';

const RESULT_STAGES: Stage[] = ['uploading', 'processing', 'done'];

const styles = StyleSheet.create((theme, runtime) => ({
    screen: { flex: 1, paddingBottom: runtime.insets.bottom, backgroundColor: theme.colors.screen },
    content: { flexGrow: 1 },
    details: {
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(4),
        paddingBottom: theme.space(2),
    },
    footer: { padding: theme.space(2), alignItems: 'center' },
}));

interface ProgressLayoutProps {
    source: ScanSource;
    getProgress(currentTimeMs: number): Progress;
    weightKg: number | null;
    deletion: ScanDeletion;
    isCancellable: boolean;
}

/** The screen of a running scan. It advances with the clock and keeps the display on. */
export function ProgressLayout({
    source,
    getProgress,
    weightKg,
    deletion,
    isCancellable,
}: ProgressLayoutProps): ReactNode {
    const { t } = useTranslation('capture');
    const { device } = useServices();
    const isOffline = useIsOffline();
    const progress = getProgress(useCurrentTimeMs());
    const { stage, estimate } = progress;
    const isCaptureFinished = source === 'capture' && RESULT_STAGES.includes(stage);

    useEffect(() => device.keepScreenAwake(), [device]);

    return (
        <View style={styles.screen}>
            <ProgressHeader
                title={t(isCaptureFinished ? 'preparingResults' : `sources.${source}.title`)}
                hasSpeech={source === 'capture'}
            />
            <ScrollView contentContainerStyle={styles.content} bounces={false} tabIndex={0}>
                <ProgressPanel source={source} progress={progress} />
                <View style={styles.details}>
                    {isOffline && <Notice severity="warning" message={t('connectionLost')} />}
                    <StepList source={source} progress={progress} weightKg={weightKg} />
                </View>
            </ScrollView>
            <View style={styles.footer}>
                {estimate && !isOffline && (
                    <Text
                        variant="caption"
                        color="secondaryText"
                        isCentered
                        maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                    >
                        {t(`estimates.${estimate.kind}`, { count: estimate.count })}
                    </Text>
                )}
                <CancelButton source={source} deletion={deletion} isDisabled={!isCancellable} />
            </View>
        </View>
    );
}
