import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { Text } from '@/components/primitives/text';
import { ComparisonViewer } from '@/viewer/comparison-viewer';
import { FourViews } from '@/viewer/four-views';
import { Stage } from '@/viewer/stage';

import type { ScanPair } from '../selection';
import { AfterFirstFocus } from './after-first-focus';

const MODES = ['sideBySide', 'overlay', 'changeMap'] as const;

type Mode = (typeof MODES)[number];

const styles = StyleSheet.create((theme) => ({
    // Two bodies need half of the screen's margins too.
    viewer: { flex: 1, marginHorizontal: -theme.space(2) },
    caption: { paddingHorizontal: theme.space(4) },
}));

export const BodyComparison = memo(function BodyComparison({
    pair,
}: {
    pair: ScanPair;
}): ReactNode {
    const { t } = useTranslation('compare');
    const [mode, setMode] = useState<Mode>('sideBySide');
    return (
        <>
            <Stage size="medium">
                {mode === 'overlay' ? (
                    <FourViews scan={pair.B} referenceScan={pair.A} />
                ) : (
                    <View style={styles.viewer}>
                        <AfterFirstFocus>
                            <ComparisonViewer scanA={pair.A} scanB={pair.B} mode={mode} />
                        </AfterFirstFocus>
                    </View>
                )}
            </Stage>
            <SegmentedControl<Mode>
                label={t('modeLabel')}
                options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
                value={mode}
                onChange={setMode}
            />
            {mode !== 'sideBySide' && (
                <Text variant="footnote" color="secondaryText" isCentered style={styles.caption}>
                    {t(`captions.${mode}`)}
                </Text>
            )}
        </>
    );
});
