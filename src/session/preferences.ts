import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Appearance, Preferences } from '@/stores/preferences';

import { useSession } from './context';

export type { Appearance };

interface PreferenceSetters {
    setAppearance(appearance: Appearance): void;
    setSpeechMuted(isSpeechMuted: boolean): void;
    setSetupStep(setupStep: string | null): void;
}

export function usePreferences(): Omit<Preferences, 'units'> & PreferenceSetters {
    const { preferences } = useSession();
    const setters = useMemo<PreferenceSetters>(
        () => ({
            setAppearance: (appearance) => preferences.setState({ appearance }),
            setSpeechMuted: (isSpeechMuted) => preferences.setState({ isSpeechMuted }),
            setSetupStep: (setupStep) => preferences.setState({ setupStep }),
        }),
        [preferences],
    );
    return { ...useStore(preferences), ...setters };
}
