import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { ScanIllustration } from '@/components/body/scan-illustration';
import { NewScanButton } from '@/components/buttons/new-scan-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { useBaselineScan } from '@/queries/scans';

import { resolvePair, type Selection, type Slot, SLOTS, updateSelection } from '../selection';
import { BodyComparison } from './body-comparison';
import { MetricTable } from './metric-table';
import { ScanPickerSheet } from './scan-picker-sheet';
import { SlotButton } from './slot-button';

const styles = StyleSheet.create((theme) => ({
    slots: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
}));

export function Comparison({ scans }: { scans: ReadyScan[] }): ReactNode {
    const { t } = useTranslation('compare');
    const baselineScanId = useBaselineScan()?.id;
    const [selection, setSelection] = useState<Selection>({});
    const [openSlot, setOpenSlot] = useState<Slot | null>(null);
    const pair = useMemo(
        () => resolvePair(scans, baselineScanId, selection),
        [scans, baselineScanId, selection],
    );

    if (!pair) {
        const hasNoScans = scans.length === 0;
        return (
            <EmptyState
                illustration={<ScanIllustration />}
                title={t('empty.title')}
                message={t(hasNoScans ? 'empty.noScans' : 'empty.oneScan')}
            >
                <NewScanButton isFirstScan={hasNoScans} />
            </EmptyState>
        );
    }

    return (
        <>
            <View style={styles.slots}>
                {SLOTS.map((slot) => (
                    <SlotButton key={slot} slot={slot} pair={pair} onPress={setOpenSlot} />
                ))}
            </View>
            <BodyComparison pair={pair} />
            <MetricTable pair={pair} />
            {SLOTS.map((slot) => (
                <ScanPickerSheet
                    key={slot}
                    slot={slot}
                    scans={scans}
                    pair={pair}
                    isOpen={openSlot === slot}
                    onPick={(scanId) => {
                        setSelection(updateSelection(selection, pair, slot, scanId));
                        setOpenSlot(null);
                    }}
                    onClose={() => setOpenSlot(null)}
                />
            ))}
        </>
    );
}
