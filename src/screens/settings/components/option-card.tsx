import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/components/feedback/spinner';
import { StatusMark } from '@/components/feedback/status-mark';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useHasLargeText } from '@/hooks/use-has-large-text';

const styles = StyleSheet.create((theme) => ({
    group: { gap: theme.space(3) },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(4),
        padding: theme.space(3.5),
        paddingRight: theme.space(5),
        borderWidth: 2,
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
        variants: {
            isSelected: {
                true: { borderColor: theme.colors.accentText },
                false: { borderColor: theme.colors.card },
            },
        },
    },
    labels: { flex: 1 },
    indicator: { width: theme.space(7), alignItems: 'center' },
}));

export function OptionGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {children}
        </View>
    );
}

interface OptionCardProps {
    title: string;
    description: string;
    preview: ReactNode;
    isSelected: boolean;
    isPending?: boolean;
    isDisabled?: boolean;
    onSelect(): void;
}

/** A radio button of an OptionGroup, with a decorative preview of its effect. */
export function OptionCard({
    title,
    description,
    preview,
    isSelected,
    isPending = false,
    isDisabled = false,
    onSelect,
}: OptionCardProps): ReactNode {
    const hasLargeText = useHasLargeText();
    styles.useVariants({ isSelected });
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-busy={isPending}
            disabled={isDisabled}
            onPress={onSelect}
            style={styles.card}
        >
            {!hasLargeText && <View aria-hidden>{preview}</View>}
            <View style={styles.labels}>
                <Text variant="subheading" color={isDisabled ? 'secondaryText' : 'text'}>
                    {title}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {description}
                </Text>
            </View>
            <View style={styles.indicator}>
                {isPending ? <Spinner /> : <StatusMark status={isSelected ? 'done' : 'pending'} />}
            </View>
        </Touchable>
    );
}
