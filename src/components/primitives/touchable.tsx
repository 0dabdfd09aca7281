import { type ReactNode, useCallback, useRef } from 'react';
import {
    type GestureResponderEvent,
    Pressable,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { setLastPressedRef } from './last-pressed';

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed. Its role is button unless given. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
    const ref = useRef<View>(null);
    // Unistyles does not reset an object ref on unmount, but it calls a callback's cleanup.
    const attachRef = useCallback((view: View | null) => {
        ref.current = view;
        return () => {
            ref.current = null;
        };
    }, []);

    function handlePress(event: GestureResponderEvent): void {
        setLastPressedRef(ref);
        onPress?.(event);
    }

    return (
        <Pressable
            ref={attachRef}
            role="button"
            onPress={handlePress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}
