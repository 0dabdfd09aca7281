import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type MarkStatus, StatusMark } from '@/components/feedback/status-mark';
import { Text } from '@/components/primitives/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLiveScanner } from '@/queries/scanner';

import type { Progress, Stage } from '../progress';

const STEPS = {
    capture: ['ready', 'capturing', 'uploading', 'processing'],
    import: ['ready', 'uploading', 'processing'],
} as const;

export type ScanSource = keyof typeof STEPS;
type Step = (typeof STEPS.capture)[number];
type StepStatus = Exclude<MarkStatus, 'failed'>;

const ACTIVE_STEPS: Record<Exclude<Stage, 'done'>, Step> = {
    starting: 'ready',
    countdown: 'ready',
    weighing: 'ready',
    rotating: 'capturing',
    uploading: 'uploading',
    processing: 'processing',
};

const styles = StyleSheet.create((theme, runtime) => ({
    step: {
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: 'wrap',
        alignContent: 'center',
        columnGap: theme.space(3.5),
        minHeight: Math.round(0.062 * runtime.screen.height),
        paddingHorizontal: theme.space(2),
    },
    label: { flexGrow: 1 },
}));

function getStepStatus(step: Step, stage: Stage): StepStatus {
    if (stage === 'done') {
        return 'done';
    }
    const activeStep = ACTIVE_STEPS[stage];
    if (step === activeStep) {
        return 'active';
    }
    return STEPS.capture.indexOf(step) < STEPS.capture.indexOf(activeStep) ? 'done' : 'pending';
}

interface StepRowProps {
    step: Step;
    status: StepStatus;
    value: string | null;
}

function StepRow({ step, status, value }: StepRowProps): ReactNode {
    const { t } = useTranslation('capture');
    const label = t(`steps.${step}`);
    return (
        <View
            accessible
            role="listitem"
            aria-label={[label, t(`stepStatuses.${status}`), value].filter(Boolean).join(', ')}
            style={styles.step}
        >
            <StatusMark status={status} />
            <Text
                variant="label"
                color={status === 'pending' ? 'secondaryText' : 'text'}
                style={styles.label}
            >
                {label}
            </Text>
            <Text variant="caption" color="secondaryText" isTabular>
                {value}
            </Text>
        </View>
    );
}

/** A capture has no weight until its upload, so the platform's reading is shown meanwhile. */
function LiveWeightRow({ status }: { status: StepStatus }): ReactNode {
    const { formatWeight } = useFormatter();
    const weightKg = useLiveScanner().data?.weightKg;
    return (
        <StepRow step="ready" status={status} value={weightKg ? formatWeight(weightKg) : null} />
    );
}

interface StepListProps {
    source: ScanSource;
    progress: Progress;
    weightKg: number | null;
}

export function StepList({ source, progress, weightKg }: StepListProps): ReactNode {
    const { t } = useTranslation('capture');
    const { formatWeight } = useFormatter();
    const percentText = t('percent', { percent: Math.floor(100 * progress.fraction) });
    const [firstStep, ...laterSteps] = STEPS[source];
    const firstStatus = getStepStatus(firstStep, progress.stage);
    return (
        <View role="list">
            {weightKg === null ? (
                <LiveWeightRow status={firstStatus} />
            ) : (
                <StepRow step={firstStep} status={firstStatus} value={formatWeight(weightKg)} />
            )}
            {laterSteps.map((step) => {
                const status = getStepStatus(step, progress.stage);
                const value = status === 'active' ? percentText : null;
                return <StepRow key={step} step={step} status={status} value={value} />;
            })}
        </View>
    );
}
