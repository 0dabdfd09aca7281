import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { TextVariant } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(0.5) },
    label: { flexShrink: 1 },
}));

interface DeltaTextProps {
    delta: number;
    label: string;
    variant?: TextVariant;
}

/** A change with its arrow. Both directions have one color, because neither is judged. */
export function DeltaText({ delta, label, variant = 'footnoteStrong' }: DeltaTextProps): ReactNode {
    return (
        <View style={styles.row}>
            {delta !== 0 && (
                <Icon icon={delta > 0 ? ArrowUp : ArrowDown} color="secondaryText" size={14} />
            )}
            <Text variant={variant} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
