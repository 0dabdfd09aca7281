import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { ScanImage } from '@/components/body/scan-image';
import { BaselineBadge } from '@/components/metrics/baseline-badge';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useFormatter } from '@/hooks/use-formatter';

import type { Slot } from '../selection';
import { SlotBadge } from './slot-badge';

const styles = StyleSheet.create((theme) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        marginHorizontal: theme.space(4),
        padding: theme.space(2),
        paddingRight: theme.space(3),
        borderRadius: theme.radius.smallCard,
        variants: {
            isSelected: {
                true: { backgroundColor: theme.colors.control },
                false: { backgroundColor: theme.colors.card },
            },
        },
    },
    thumbnail: {
        width: theme.space(12),
        height: theme.space(14),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.screen,
    },
    image: { flex: 1, marginBottom: theme.space(1) },
    details: { flex: 1, gap: theme.space(0.5) },
    title: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.space(2),
    },
}));

interface ScanOptionProps {
    scan: ReadyScan;
    /** The slot that holds scan, if either does. */
    slot: Slot | undefined;
    isSelected: boolean;
    isBaseline: boolean;
    onPress(scanId: string): void;
}

export function ScanOption({
    scan,
    slot,
    isSelected,
    isBaseline,
    onPress,
}: ScanOptionProps): ReactNode {
    const { t } = useTranslation('compare');
    const formatter = useFormatter();
    styles.useVariants({ isSelected });
    const summary = t('picker.summary', {
        time: formatter.formatTime(scan.localTime),
        weight: formatter.formatWeight(scan.weightKg),
    });
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress(scan.id)}>
            <View style={styles.option}>
                <View style={styles.thumbnail}>
                    <View style={styles.image}>
                        <ScanImage scan={scan} name="thumbnail.webp" />
                    </View>
                </View>
                <View style={styles.details}>
                    <View style={styles.title}>
                        <Text variant="label">
                            {formatter.formatDate(scan.localDate, 'medium')}
                        </Text>
                        {isBaseline && <BaselineBadge />}
                    </View>
                    <Text variant="caption" color="secondaryText">
                        {summary}
                    </Text>
                </View>
                {slot && <SlotBadge slot={slot} />}
            </View>
        </Touchable>
    );
}
