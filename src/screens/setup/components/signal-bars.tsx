import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import type { SignalLevel } from '../use-scanner-search';

const styles = StyleSheet.create((theme) => ({
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space(0.75) },
    bar: (index: number, color: ColorName) => ({
        width: theme.space(1.25),
        height: theme.space(2 + 1.5 * index),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
}));

const LEVELS: SignalLevel[] = ['weak', 'fair', 'strong'];

export function SignalBars({ level }: { level: SignalLevel }): ReactNode {
    return (
        <View style={styles.bars}>
            {LEVELS.map((barLevel, index) => (
                <View
                    key={barLevel}
                    style={styles.bar(
                        index,
                        index <= LEVELS.indexOf(level) ? 'accentText' : 'border',
                    )}
                />
            ))}
        </View>
    );
}
