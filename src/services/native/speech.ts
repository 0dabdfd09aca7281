import { speak, stop } from 'expo-speech';

import type { Speech } from '../services';

/** The cues are English; the phone's default voice may be for another language. */
const VOICE_LANGUAGE = 'en-US';

/** modules/audio-session makes speech audible on a silenced iPhone. */
export const speech: Speech = {
    speakText: async (text) => speak(text, { language: VOICE_LANGUAGE }),
    stopSpeech: stop,
};
