import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { Notice } from '@/components/feedback/notice';
import { Spinner } from '@/components/feedback/spinner';
import { ListRow } from '@/components/layout/list-row';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useHealthStoreName } from '@/hooks/use-health-store-name';
import { type HealthStatus, useHealthConnection } from '@/queries/health';
import { useServices } from '@/services/context';
import { useIsOffline } from '@/session/hooks';

import { HealthDisconnectButton } from './health-disconnect-button';
import { HealthNotice } from './health-notice';
import { HealthSettingsButton } from './health-settings-button';

const styles = StyleSheet.create((theme) => ({
    content: { gap: theme.space(3), marginTop: -theme.space(3) },
    description: { marginTop: -theme.space(2.5) },
    metrics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: theme.space(1.5),
        marginBottom: theme.space(1),
    },
}));

type DisplayedStatus = HealthStatus | 'syncing' | 'failed';

/** The statuses that offer the connect action, which also repeats a failed sync. */
const CONNECT_LABELS: Partial<Record<DisplayedStatus, 'connect' | 'reconnect' | 'retry'>> = {
    disconnected: 'connect',
    denied: 'connect',
    revoked: 'reconnect',
    failed: 'retry',
};

export function HealthCard(): ReactNode {
    const { t } = useTranslation(['settings', 'common', 'metrics']);
    const storeName = useHealthStoreName();
    const { provider, supportedMetrics } = useServices().healthStore;
    const { status, missingMetrics, isSyncing, hasSyncFailed, connect } = useHealthConnection();
    const isOffline = useIsOffline();

    const isSharing = status === 'connected' || status === 'partial';
    const idleStatus = hasSyncFailed ? 'failed' : status;
    const displayedStatus = isSyncing ? 'syncing' : idleStatus;
    const connectLabel = CONNECT_LABELS[displayedStatus];

    return (
        <Card>
            <View style={styles.content}>
                <ListRow
                    icon={Heart}
                    title={storeName}
                    subtitle={t(`health.status.${displayedStatus}`)}
                    trailing={(isSyncing || status === 'checking') && <Spinner />}
                />
                <Text variant="caption" color="secondaryText" style={styles.description}>
                    {t(`health.description.${provider}`)}
                </Text>
                <View style={styles.metrics}>
                    {supportedMetrics.map((metric) => (
                        <Badge
                            key={metric}
                            label={t(`metrics:labels.${metric}`)}
                            fill={
                                isSharing && !missingMetrics.includes(metric) ? 'accent' : 'control'
                            }
                        />
                    ))}
                </View>
                <HealthNotice status={status} missingMetrics={missingMetrics} />
                {displayedStatus === 'failed' && (
                    <Notice severity="error" message={t('health.failed', { storeName })} />
                )}
                <ErrorNotice error={connect.error} />
                <HealthSettingsButton status={status} />
                {connectLabel && (
                    <Button
                        label={t(`health.${connectLabel}`, { storeName })}
                        size="small"
                        isDisabled={isOffline}
                        isPending={connect.isPending}
                        onPress={connect.mutate}
                    />
                )}
                <HealthDisconnectButton />
                {isOffline && status !== 'unavailable' && (
                    <Text variant="caption" color="secondaryText" isCentered>
                        {t('common:needsConnection')}
                    </Text>
                )}
            </View>
        </Card>
    );
}
