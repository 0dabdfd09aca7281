import { useEffect, useState } from 'react';

import { SETUP_STEPS, type SetupStep } from '@/components/guide/steps';
import { usePreferences } from '@/session/preferences';

const PAIRING_STEPS = ['pair', 'wifi'] as const;

interface SetupStepState {
    steps: readonly SetupStep[];
    step: SetupStep;
    setStep(step: SetupStep): void;
    clearSavedStep(): void;
}

/** Holds the current step. A full setup saves it, and resumes there after a skip or a relaunch. */
export function useSetupStep(isPairingOnly: boolean): SetupStepState {
    const { setupStep: savedStep, setSetupStep: saveStep } = usePreferences();
    const resumedStep = SETUP_STEPS.find((name) => name === savedStep) ?? 'unbox';
    const [step, setStep] = useState(isPairingOnly ? 'pair' : resumedStep);

    useEffect(() => {
        if (!isPairingOnly) {
            // The Wi-Fi step needs the connection that the pair step opens.
            saveStep(step === 'wifi' ? 'pair' : step);
        }
    }, [isPairingOnly, step, saveStep]);

    return {
        steps: isPairingOnly ? PAIRING_STEPS : SETUP_STEPS,
        step,
        setStep,
        clearSavedStep: () => saveStep(null),
    };
}
