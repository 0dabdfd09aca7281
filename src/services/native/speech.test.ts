import { speak, stop } from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test('speaks with an English voice', async () => {
    await speech.speakText('Hold still');

    expect(speak).toHaveBeenCalledWith('Hold still', { language: 'en-US' });
});

test('stopSpeech stops the synthesizer', async () => {
    await speech.stopSpeech();

    expect(stop).toHaveBeenCalledTimes(1);
});
