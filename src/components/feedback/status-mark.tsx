import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';

export type MarkStatus = 'pending' | 'active' | 'done' | 'failed';

const styles = StyleSheet.create((theme) => ({
    mark: {
        width: theme.space(7),
        height: theme.space(7),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        variants: {
            status: {
                pending: { borderWidth: 1.5, borderColor: theme.colors.secondaryText },
                active: {
                    borderWidth: theme.space(2),
                    borderColor: theme.colors.accent,
                    backgroundColor: theme.colors.onAccent,
                },
                done: { backgroundColor: theme.colors.accent },
                failed: { backgroundColor: theme.colors.danger },
            },
        },
    },
}));

/** The decorative mark of a step or a check. The text beside it must state the status. */
export function StatusMark({ status }: { status: MarkStatus }): ReactNode {
    styles.useVariants({ status });
    return (
        <View aria-hidden style={styles.mark}>
            {(status === 'done' || status === 'failed') && (
                <Icon
                    icon={status === 'done' ? Check : X}
                    color="onAccent"
                    size={16}
                    strokeWidth={3}
                />
            )}
        </View>
    );
}
