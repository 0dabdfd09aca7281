import { router, useFocusEffect } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListRow } from '@/components/layout/list-row';
import { useScanner } from '@/queries/scanner';
import { useIsOffline } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    onlineIndicator: {
        width: theme.space(2),
        height: theme.space(2),
        marginRight: -theme.space(1.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accentText,
    },
}));

export function ScannerRow(): ReactNode {
    const { t } = useTranslation(['settings', 'setup']);
    const { data, isError, refetch } = useScanner();
    // A status that cannot be refreshed may be wrong, so the row shows none.
    const scanner = useIsOffline() || isError ? undefined : data;

    // A tab stays mounted, so mounting alone would fetch the status only once.
    useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

    const statusText = scanner && t(`setup:scanner.status.${scanner.status}`);
    return (
        <ListRow
            icon={ScanLine}
            title={t('setup:scanner.title')}
            value={statusText === null ? t('more.scannerNotPaired') : statusText}
            valueIndicator={scanner?.status === 'online' && <View style={styles.onlineIndicator} />}
            onPress={() => router.navigate('/settings/scanner')}
        />
    );
}
