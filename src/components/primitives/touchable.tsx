import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed. Its role is button unless given. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}
