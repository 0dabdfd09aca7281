import { type ReactNode, type RefObject, useRef } from 'react';
import {
    type GestureResponderEvent,
    Pressable,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { createStore } from 'zustand';

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

const lastPressedStore = createStore<{ ref: RefObject<View | null> | null }>(() => ({ ref: null }));

/** React Native does not report the screen reader's focus, but a press happens where it is. */
export function getLastPressedRef(): RefObject<View | null> | null {
    return lastPressedStore.getState().ref;
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed. Its role is button unless given. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
    const ref = useRef<View>(null);

    function handlePress(event: GestureResponderEvent): void {
        lastPressedStore.setState({ ref });
        onPress?.(event);
    }

    return (
        <Pressable
            ref={ref}
            role="button"
            onPress={handlePress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}
