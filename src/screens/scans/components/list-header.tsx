import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { RecomputationNotice } from '@/components/feedback/recomputation-notice';
import { LargeTitle } from '@/components/layout/large-title';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsOffline, useSessionMode } from '@/session/hooks';

import { BaselineCard } from './baseline-card';
import { ImportStatus } from './import-status';
import { SetupReminder } from './setup-reminder';

const styles = StyleSheet.create((theme) => ({
    header: {
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        marginBottom: theme.space(3),
    },
    actions: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
}));

/** Everything above the first month. children are the filter. */
export function ListHeader({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation(['scans', 'common']);
    const isAccount = useSessionMode() === 'account';
    const isOffline = useIsOffline();
    const isCompact = useIsCompactLayout();
    return (
        <View style={styles.header}>
            <LargeTitle title={t('common:tabs.index')}>
                {isAccount && (
                    <View style={styles.actions}>
                        <IconButton
                            icon={FileUp}
                            label={t('import')}
                            isDisabled={isOffline}
                            onPress={() => router.navigate('/scan/import')}
                        />
                        <Button
                            label={t('newScan')}
                            icon={isCompact ? undefined : Plus}
                            size="small"
                            isDisabled={isOffline}
                            onPress={() => router.navigate('/scan/new')}
                        />
                    </View>
                )}
            </LargeTitle>
            {isAccount && <SetupReminder />}
            {isAccount && <ImportStatus />}
            <RecomputationNotice />
            <BaselineCard />
            {children}
        </View>
    );
}
