import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { Sheet } from '@/components/overlays/sheet';
import { useBaselineScan } from '@/queries/scans';

import { type ScanPair, type Slot, SLOTS } from '../selection';
import { ScanOption } from './scan-option';

/** The list opens with this many newer scans above the selected one. */
const LEADING_ROW_COUNT = 3;

const styles = StyleSheet.create((theme, runtime) => ({
    footer: { height: runtime.insets.bottom + theme.space(4) },
}));

interface ScanPickerSheetProps {
    slot: Slot;
    scans: ReadyScan[];
    pair: ScanPair;
    isOpen: boolean;
    onPick(scanId: string): void;
    onClose(): void;
}

export function ScanPickerSheet({
    slot,
    scans,
    pair,
    isOpen,
    onPick,
    onClose,
}: ScanPickerSheetProps): ReactNode {
    const { t } = useTranslation('compare');
    const SheetScrollView = useBottomSheetScrollableCreator();
    const baselineScan = useBaselineScan();
    return (
        <Sheet
            title={t('picker.title', { slot: t(`slots.${slot}`) })}
            isOpen={isOpen}
            onClose={onClose}
            hasList
        >
            <FlashList
                data={scans}
                keyExtractor={(scan) => scan.id}
                initialScrollIndex={Math.max(scans.indexOf(pair[slot]) - LEADING_ROW_COUNT, 0)}
                renderScrollComponent={SheetScrollView}
                ListFooterComponent={<View style={styles.footer} />}
                renderItem={({ item: scan }) => (
                    <ScanOption
                        scan={scan}
                        slot={SLOTS.find((candidate) => pair[candidate].id === scan.id)}
                        isSelected={scan.id === pair[slot].id}
                        isBaseline={scan.id === baselineScan?.id}
                        onPress={onPick}
                    />
                )}
            />
        </Sheet>
    );
}
