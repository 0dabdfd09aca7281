import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

import type { ScanPair, Slot } from '../selection';
import { SlotBadge } from './slot-badge';

const styles = StyleSheet.create((theme) => ({
    button: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        minWidth: '48%',
        minHeight: theme.size.touchTarget,
        paddingLeft: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.card,
        variants: {
            isCompact: {
                true: { paddingRight: theme.space(1) },
                false: { paddingRight: theme.space(2) },
            },
        },
    },
    label: {
        flexGrow: 1,
        variants: {
            isCompact: {
                true: { paddingLeft: theme.space(1) },
                false: { paddingLeft: theme.space(2) },
            },
        },
    },
}));

interface SlotButtonProps {
    slot: Slot;
    pair: ScanPair;
    onPress(slot: Slot): void;
}

export function SlotButton({ slot, pair, onPress }: SlotButtonProps): ReactNode {
    const { t } = useTranslation('compare');
    const formatter = useFormatter();
    const isCompact = useIsCompactLayout();
    styles.useVariants({ isCompact });
    const scan = pair[slot];
    const label = t('picker.open', {
        slot: t(`slots.${slot}`),
        date: formatter.formatDate(scan.localDate, 'long'),
    });
    return (
        <Touchable aria-label={label} onPress={() => onPress(slot)} style={styles.button}>
            <SlotBadge slot={slot} />
            <View style={styles.label}>
                <Text variant={isCompact ? 'footnoteStrong' : 'captionStrong'}>
                    {formatter.formatDate(scan.localDate, 'medium')}
                </Text>
                {pair.A.localDate === pair.B.localDate && (
                    <Text variant="footnote" color="secondaryText">
                        {formatter.formatTime(scan.localTime)}
                    </Text>
                )}
            </View>
            <Icon icon={ChevronDown} color="secondaryText" size={16} />
        </Touchable>
    );
}
