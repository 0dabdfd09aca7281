import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { IconTile } from '@/components/primitives/icon-tile';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useHasLargeText } from '@/hooks/use-has-large-text';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        minHeight: theme.size.button,
        paddingVertical: theme.space(2.5),
    },
    labels: { flex: 1 },
    // With large text, the value moves below the title instead of breaking its words.
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    },
    value: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3), flexShrink: 1 },
    text: { flexShrink: 1 },
}));

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    value?: string;
    /** A decoration before value. */
    valueIndicator?: ReactNode;
    /** Replaces the chevron of a pressable row. */
    trailing?: ReactNode;
    onPress?(): void;
    isDestructive?: boolean;
    /** Give the reason in subtitle. */
    isDisabled?: boolean;
}

export function ListRow({
    title,
    subtitle,
    icon,
    value,
    valueIndicator,
    onPress,
    isDestructive = false,
    isDisabled = false,
    trailing = onPress && !isDisabled && <Icon icon={ChevronRight} color="secondaryText" />,
}: ListRowProps): ReactNode {
    const hasLargeText = useHasLargeText();
    const enabledColor = isDestructive ? 'dangerText' : 'text';
    const color = isDisabled ? 'secondaryText' : enabledColor;
    const content = (
        <>
            {icon && !hasLargeText && <IconTile icon={icon} color={color} />}
            <View style={styles.labels}>
                <View style={styles.titleLine}>
                    <Text variant="label" color={color} style={styles.text}>
                        {title}
                    </Text>
                    {value !== undefined && (
                        <View style={styles.value}>
                            {valueIndicator}
                            <Text variant="caption" color="secondaryText" style={styles.text}>
                                {value}
                            </Text>
                        </View>
                    )}
                </View>
                {subtitle !== undefined && (
                    <Text variant="caption" color="secondaryText">
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
            {content}
        </Touchable>
    );
}
