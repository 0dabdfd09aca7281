import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useScan } from '@/queries/scans';

import { SectionHeader } from './section-header';

const styles = StyleSheet.create((theme) => ({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
}));

export function ReadOnlyAnnotations({ scanId }: { scanId: string }): ReactNode {
    const { t } = useTranslation('detail');
    const { data: scan } = useScan(scanId);
    if (!scan) {
        return null;
    }
    return (
        <>
            {scan.note !== '' && (
                <>
                    <SectionHeader title={t('note.title')} />
                    <Card size="small">
                        <Text>{scan.note}</Text>
                    </Card>
                </>
            )}
            {scan.tags.length > 0 && (
                <>
                    <SectionHeader title={t('tags.title')} />
                    <View style={styles.tags}>
                        {scan.tags.map((tag) => (
                            <Badge key={tag} label={tag} />
                        ))}
                    </View>
                </>
            )}
        </>
    );
}
