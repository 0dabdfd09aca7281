import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from '@/components/primitives/divider';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    title: { marginTop: theme.space(2), marginBottom: theme.space(3) },
    rows: {
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
    },
}));

/** A card of rows with dividers between them, under an optional title. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
    return (
        <View>
            {title !== undefined && (
                <Text role="heading" variant="subheading" style={styles.title}>
                    {title}
                </Text>
            )}
            <View style={styles.rows}>
                {Children.map(Children.toArray(children), (row, index) => (
                    <>
                        {index > 0 && <Divider />}
                        {row}
                    </>
                ))}
            </View>
        </View>
    );
}
