import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import type { Speech } from '../services';

/** The cues are English; the phone's default voice may be for another language. */
const VOICE_LANGUAGE = 'en-US';

export const speech: Speech = {
    async speakText(text) {
        // The default audio session follows an iPhone's silent switch.
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        speak(text, { language: VOICE_LANGUAGE });
    },
    stopSpeech: stop,
};
