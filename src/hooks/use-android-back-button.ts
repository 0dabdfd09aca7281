import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the back button's action while isEnabled. The handler enabled last takes the press. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
    const handlePress = useEffectEvent(onPress);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handlePress();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
