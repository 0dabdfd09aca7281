import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

export const BASELINE_DASH_ARRAY = [4, 3];

const styles = StyleSheet.create((theme) => ({
    item: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1.5) },
    label: { flexShrink: 1 },
}));

interface LegendItemProps {
    kind: 'latest' | 'baseline';
    label: string;
}

/** Names a line of a drawing: the solid accent line or the dashed baseline. */
export function LegendItem({ kind, label }: LegendItemProps): ReactNode {
    const { colors } = useUnistyles().theme;
    const strokes = {
        latest: { stroke: colors.accentText },
        baseline: { stroke: colors.secondaryText, strokeDasharray: BASELINE_DASH_ARRAY },
    };
    return (
        <View style={styles.item}>
            <View aria-hidden>
                <Svg width={18} height={2}>
                    <Path d="M0 1H18" strokeWidth={2} {...strokes[kind]} />
                </Svg>
            </View>
            <Text variant="footnote" color="secondaryText" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
