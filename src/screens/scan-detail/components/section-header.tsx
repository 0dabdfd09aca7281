import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/primitives/badge';
import { Text } from '@/components/primitives/text';
import { useIsOffline } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.space(2),
        marginTop: theme.space(2),
    },
    title: { flexGrow: 1 },
}));

interface SectionHeaderProps extends PropsWithChildren {
    title: string;
    /** The server has not acknowledged an edit of this section. */
    isPending?: boolean;
}

/** children are the section's counter. */
export function SectionHeader({ title, isPending, children }: SectionHeaderProps): ReactNode {
    const { t } = useTranslation('detail');
    const isOffline = useIsOffline();
    return (
        <View style={styles.header}>
            <Text role="heading" variant="subheading" style={styles.title}>
                {title}
            </Text>
            {isPending && (
                <Badge
                    icon={isOffline ? CloudOff : CloudUpload}
                    label={t(isOffline ? 'sync.waiting' : 'sync.saving')}
                />
            )}
            {children}
        </View>
    );
}
