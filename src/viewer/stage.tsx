import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme, runtime) => ({
    stage: {
        minHeight: theme.space(76),
        variants: {
            size: {
                large: { height: Math.round(0.48 * runtime.screen.height) },
                medium: { height: Math.round(0.43 * runtime.screen.height) },
            },
        },
    },
}));

interface StageProps extends PropsWithChildren {
    size: 'large' | 'medium';
}

/** The area of a screen that shows bodies. Its height does not depend on its content. */
export function Stage({ size, children }: StageProps): ReactNode {
    styles.useVariants({ size });
    return <View style={styles.stage}>{children}</View>;
}
