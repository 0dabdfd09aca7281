import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    divider: { height: 1, backgroundColor: theme.colors.control },
}));

export function Divider(): ReactNode {
    return <View style={styles.divider} />;
}
