import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Scanner } from '@/api/types';
import { ScannerIllustration } from '@/components/guide/illustrations/scanner-illustration';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { formatIsoDate } from '@/helpers/dates';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsOffline } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    status: { flex: 1, gap: theme.space(1) },
}));

export function ScannerDetails({ scanner }: { scanner: Scanner }): ReactNode {
    const { t } = useTranslation('setup', { keyPrefix: 'scanner' });
    const { formatDate, formatTime } = useFormatter();
    const hasLargeText = useHasLargeText();
    const { serial, firmware, lastSeenAt } = scanner;
    const status = useIsOffline() ? 'unknown' : scanner.status;

    return (
        <>
            <Card style={styles.card}>
                <View style={styles.status}>
                    <Text variant="heading" color={status === 'online' ? 'accentText' : 'text'}>
                        {t(`status.${status}`)}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {t(`statusMessage.${status}`)}
                    </Text>
                </View>
                {!hasLargeText && (
                    <ScannerIllustration isPowered={status === 'online'} screenFraction={0.17} />
                )}
            </Card>
            <ListGroup>
                <ListRow title={t('serial')} value={serial} />
                {firmware !== null && <ListRow title={t('firmware')} value={firmware} />}
                {status === 'offline' && lastSeenAt !== null && (
                    <ListRow
                        title={t('lastSeen')}
                        value={t('lastSeenValue', {
                            date: formatDate(formatIsoDate(lastSeenAt), 'short'),
                            time: formatTime(dayjs(lastSeenAt).format('HH:mm')),
                        })}
                    />
                )}
            </ListGroup>
        </>
    );
}
