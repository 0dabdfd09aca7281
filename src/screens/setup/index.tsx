import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { GuideFrame } from '@/components/guide/guide-frame';
import { StepContent } from '@/components/guide/step-content';
import { ScreenBody, ScreenFooter } from '@/components/layout/screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { useServices } from '@/services/context';

import { PairingSuccess } from './components/pairing-success';
import { ScannerPicker } from './components/scanner-picker';
import { WifiForm } from './components/wifi-form';
import { useSetupStep } from './use-setup-step';
import { wifiSchema } from './wifi-schema';

const INTERACTIVE_LAYOUTS = { pair: 'list', wifi: 'form' } as const;

/** The guided setup. With `?step=pair` it only pairs and sends Wi-Fi credentials. */
export function SetupScreen(): ReactNode {
    const { t } = useTranslation(['setup', 'common']);
    const { scannerLink } = useServices();
    const isPairingOnly = useLocalSearchParams<{ step?: string }>().step === 'pair';
    const { steps, step, setStep, clearSavedStep } = useSetupStep(isPairingOnly);
    const [deviceId, setDeviceId] = useState<string | null>(null);
    const [pairedSsid, setPairedSsid] = useState<string | null>(null);
    // The form outlives its step, so that going back to pair keeps what was typed.
    const wifiForm = useForm({
        resolver: zodResolver(wifiSchema),
        defaultValues: { ssid: '', password: '' },
    });

    useEffect(() => () => void scannerLink.disconnectDevice(), [scannerLink]);

    function handleConnected(connectedDeviceId: string): void {
        setDeviceId(connectedDeviceId);
        wifiForm.clearErrors();
        setStep('wifi');
    }

    function handlePaired(ssid: string): void {
        clearSavedStep();
        setPairedSsid(ssid);
    }

    function openImport(): void {
        clearSavedStep();
        router.replace('/scan/import');
    }

    if (pairedSsid !== null) {
        return <PairingSuccess ssid={pairedSsid} hasTutorial={!isPairingOnly} />;
    }

    const isInteractive = step === 'pair' || step === 'wifi';
    const nextStep = steps[steps.indexOf(step) + 1];
    return (
        <GuideFrame
            steps={steps}
            step={step}
            onStepChange={setStep}
            closeLabel={t(isPairingOnly ? 'common:actions.close' : 'actions.skip')}
        >
            <ScreenBody key={step}>
                <StepContent
                    steps={steps}
                    step={step}
                    layout={isInteractive ? INTERACTIVE_LAYOUTS[step] : 'text'}
                />
                {step === 'unbox' && (
                    <Button
                        label={t('actions.import')}
                        variant="text"
                        size="small"
                        onPress={openImport}
                    />
                )}
                {step === 'pair' && <ScannerPicker onConnected={handleConnected} />}
                {step === 'wifi' && deviceId !== null && (
                    <WifiForm form={wifiForm} deviceId={deviceId} onPaired={handlePaired} />
                )}
            </ScreenBody>
            {!isInteractive && nextStep && (
                <ScreenFooter>
                    <Button label={t('common:actions.next')} onPress={() => setStep(nextStep)} />
                </ScreenFooter>
            )}
            <UnsavedChangesGuard hasChanges={wifiForm.formState.isDirty} />
        </GuideFrame>
    );
}
