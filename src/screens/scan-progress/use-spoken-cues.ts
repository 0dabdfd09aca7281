import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scan } from '@/api/types';
import { useServices } from '@/services/context';
import { useIsOffline } from '@/session/hooks';
import { usePreferences } from '@/session/preferences';

type Cue = 'countdown' | 'weighing' | 'rotating' | 'disconnected' | 'captured' | 'failed';

function getCue({ state, capturePhase }: Scan, isOffline: boolean): Cue {
    if (state === 'failed') {
        return 'failed';
    }
    if (state !== 'capturing' || capturePhase === 'uploading') {
        return 'captured';
    }
    return isOffline ? 'disconnected' : (capturePhase ?? 'countdown');
}

/**
 * Speaks each cue once per attempt. An attempt that is first seen after its capture is silent,
 * because nobody is on the platform.
 */
export function useSpokenCues(scan: Scan | null | undefined): void {
    const { t } = useTranslation('capture');
    const { speech } = useServices();
    const { isSpeechMuted } = usePreferences();
    const isOffline = useIsOffline();
    const cuesByAttemptRef = useRef(new Map<number, Set<Cue>>());

    useEffect(() => {
        if (!scan) {
            return;
        }
        const cuesByAttempt = cuesByAttemptRef.current;
        if (scan.state === 'capturing' && !cuesByAttempt.has(scan.attemptNumber)) {
            cuesByAttempt.set(scan.attemptNumber, new Set());
        }
        const pastCues = cuesByAttempt.get(scan.attemptNumber);
        const cue = getCue(scan, isOffline);
        if (!pastCues || pastCues.has(cue)) {
            return;
        }
        pastCues.add(cue);
        if (!isSpeechMuted) {
            void speech.speakText(t(`cues.${cue}`));
        }
    }, [scan, isOffline, isSpeechMuted, speech, t]);

    useEffect(() => {
        if (isSpeechMuted || scan === null) {
            void speech.stopSpeech();
        }
    }, [isSpeechMuted, scan, speech]);
}
