import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { Figure } from '@/components/body/figure';
import { useProfile } from '@/queries/profile';
import type { Appearance } from '@/session/preferences';
import { themes } from '@/theme/tokens';

const PREVIEW_WIDTH = 72;
const PREVIEW_HEIGHT = 112;

const styles = StyleSheet.create((theme) => ({
    frame: {
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: theme.colors.border,
        borderRadius: theme.radius.field,
    },
    leftHalf: { position: 'absolute', width: PREVIEW_WIDTH / 2, overflow: 'hidden' },
    figure: { position: 'absolute', top: '4%', width: '100%', height: '64%' },
}));

function ThemeSwatch({ themeName }: { themeName: keyof typeof themes }): ReactNode {
    const { colors } = themes[themeName];
    return (
        <Svg width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT}>
            <Rect width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} fill={colors.screen} />
            <Rect x={7} y={82} width={27} height={22} rx={7} fill={colors.accent} />
            <Rect x={12} y={88} width={10} height={3} rx={1.5} fill={colors.onAccent} />
            <Rect x={12} y={94} width={16} height={5} rx={2.5} fill={colors.onAccent} />
            <Rect x={38} y={82} width={27} height={22} rx={7} fill={colors.control} />
            <Rect x={43} y={88} width={10} height={3} rx={1.5} fill={colors.secondaryText} />
            <Rect x={43} y={94} width={16} height={5} rx={2.5} fill={colors.text} />
        </Svg>
    );
}

/** A thumbnail of Scan detail. For system, its left half is light and its right half is dark. */
export function AppearancePreview({ appearance }: { appearance: Appearance }): ReactNode {
    const sex = useProfile()?.sex;
    return (
        <View style={styles.frame}>
            <ThemeSwatch themeName={appearance === 'light' ? 'light' : 'dark'} />
            {appearance === 'system' && (
                <View style={styles.leftHalf}>
                    <ThemeSwatch themeName="light" />
                </View>
            )}
            <View style={styles.figure}>
                <Figure sex={sex} />
            </View>
        </View>
    );
}
