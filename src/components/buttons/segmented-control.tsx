import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: theme.space(0.5),
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.card,
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: theme.size.touchTarget,
        minHeight: theme.size.touchTarget,
        padding: theme.space(0.5),
    },
    thumb: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.space(2.5),
        borderRadius: theme.radius.pill,
        variants: {
            isSelected: {
                true: { backgroundColor: theme.colors.primary },
                false: { backgroundColor: theme.colors.card },
            },
        },
    },
}));

interface SegmentProps {
    label: string;
    isSelected: boolean;
    onPress(): void;
}

function Segment({ label, isSelected, onPress }: SegmentProps): ReactNode {
    styles.useVariants({ isSelected });
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.segment}>
            <View style={styles.thumb}>
                <Text
                    variant="captionStrong"
                    color={isSelected ? 'onPrimary' : 'secondaryText'}
                    isCentered
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

interface SegmentedControlProps<Value extends string> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | undefined;
    onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => (
                <Segment
                    key={option.value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}
