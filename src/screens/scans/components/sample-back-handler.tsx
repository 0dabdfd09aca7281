import { useIsFocused } from 'expo-router';

import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useSampleMode } from '@/session/hooks';

/**
 * In a sample the tabs are the only route, so Android's back button would close the app. This is
 * a component so that a change of focus does not render the list.
 */
export function SampleBackHandler(): null {
    const { sample, exitSample } = useSampleMode();
    useAndroidBackButton(useIsFocused() && sample !== null, exitSample);
    return null;
}
