import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormatter } from '@/hooks/use-formatter';

const BAR_WIDTH = 8;
const BAR_HEIGHT = 148;
const MAXIMUM_FONT_SCALE = 1.4;
/** The formatter takes a metric, and every site formats as a length. */
const LENGTH_METRIC = 'waist';

const styles = StyleSheet.create((theme) => ({
    anchor: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    legend: { alignItems: 'center', gap: theme.space(1.5) },
    // The background keeps a limit legible in front of a zoomed body.
    limit: {
        paddingHorizontal: theme.space(1.5),
        borderRadius: theme.radius.control,
        backgroundColor: theme.colors.screen,
    },
}));

function LimitLabel({ text }: { text: string }): ReactNode {
    return (
        <Text
            variant="footnote"
            color="secondaryText"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.limit}
        >
            {text}
        </Text>
    );
}

/** The change map's color scale, from -range to +range in the user's length unit. */
export function ChangeLegend({ range }: { range: number }): ReactNode {
    const { t } = useTranslation('viewer');
    const { colors } = useUnistyles().theme;
    const formatter = useFormatter();
    const gradientId = useId();

    const maximum = formatter.formatDeltaWithUnit(range, LENGTH_METRIC);
    const minimum = formatter.formatDeltaWithUnit(-range, LENGTH_METRIC);
    return (
        <View style={styles.anchor}>
            <View
                accessible
                role="img"
                aria-label={t('legend', { minimum, maximum })}
                style={styles.legend}
            >
                <LimitLabel text={maximum} />
                <Svg width={BAR_WIDTH} height={BAR_HEIGHT}>
                    <Defs>
                        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                            <Stop offset={0} stopColor={colors.changeIncrease} />
                            <Stop offset={0.5} stopColor={colors.clay} />
                            <Stop offset={1} stopColor={colors.changeDecrease} />
                        </LinearGradient>
                    </Defs>
                    <Rect
                        width={BAR_WIDTH}
                        height={BAR_HEIGHT}
                        rx={BAR_WIDTH / 2}
                        fill={`url(#${gradientId})`}
                    />
                </Svg>
                <LimitLabel text={minimum} />
            </View>
        </View>
    );
}
