import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.space(1), paddingTop: theme.space(3), paddingBottom: theme.space(1) },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space(2),
        minHeight: theme.size.touchTarget,
    },
    title: { flexGrow: 1, flexShrink: 1 },
}));

interface LargeTitleProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
}

/** The title that scrolls with a screen's content. children are actions beside it. */
export function LargeTitle({ title, subtitle, children }: LargeTitleProps): ReactNode {
    return (
        <View style={styles.header}>
            <View style={styles.titleRow}>
                <Text role="heading" variant="display" style={styles.title}>
                    {title}
                </Text>
                {children}
            </View>
            {subtitle !== undefined && <Text color="secondaryText">{subtitle}</Text>}
        </View>
    );
}
