import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    scroller: { flexGrow: 0, marginHorizontal: -theme.space(4) },
    chips: { flexDirection: 'row', gap: theme.space(2), paddingHorizontal: theme.space(4) },
}));

interface ChipScrollerProps extends PropsWithChildren {
    label: string;
    ref?: Ref<ScrollView>;
}

/** A radio group of chips in one line, which scrolls through the screen's margins. */
export function ChipScroller({ label, ref, children }: ChipScrollerProps): ReactNode {
    return (
        <ScrollView
            ref={ref}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
        >
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {children}
            </View>
        </ScrollView>
    );
}
