import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ScreenBody, ScreenFooter } from '@/components/layout/screen';
import { useNavigateBack } from '@/hooks/use-navigate-back';

import { GuideFrame } from './guide-frame';
import { StepContent } from './step-content';
import type { GuideStep } from './steps';

interface ReadOnlyGuideProps {
    steps: readonly [GuideStep, ...GuideStep[]];
    /** Replaces the Done button of the last step. */
    finalAction?: ReactNode;
}

export function ReadOnlyGuide({ steps, finalAction }: ReadOnlyGuideProps): ReactNode {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const [step, setStep] = useState(steps[0]);
    const nextStep = steps[steps.indexOf(step) + 1];

    return (
        <GuideFrame
            steps={steps}
            step={step}
            onStepChange={setStep}
            closeLabel={t('actions.close')}
        >
            <ScreenBody key={step}>
                <StepContent steps={steps} step={step} />
            </ScreenBody>
            <ScreenFooter>
                {nextStep ? (
                    <Button label={t('actions.next')} onPress={() => setStep(nextStep)} />
                ) : (
                    (finalAction ?? <Button label={t('actions.done')} onPress={navigateBack} />)
                )}
            </ScreenFooter>
        </GuideFrame>
    );
}
