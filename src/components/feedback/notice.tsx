import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const styles = StyleSheet.create((theme) => ({
    notice: {
        flexDirection: 'row',
        gap: theme.space(2.5),
        padding: theme.space(4),
        borderRadius: theme.radius.field,
        variants: {
            severity: {
                info: { backgroundColor: theme.colors.control },
                warning: { backgroundColor: theme.colors.warningSurface },
                error: { backgroundColor: theme.colors.dangerSurface },
            },
        },
    },
    message: { flex: 1 },
}));

const SEVERITIES = {
    info: { icon: Info, color: 'text' },
    warning: { icon: TriangleAlert, color: 'warningText' },
    error: { icon: CircleAlert, color: 'dangerText' },
} as const;

interface NoticeProps {
    severity: keyof typeof SEVERITIES;
    message: string;
}

/** An inline message. A screen reader announces every severity but info. */
export function Notice({ severity, message }: NoticeProps): ReactNode {
    styles.useVariants({ severity });
    const isAlert = severity !== 'info';
    useAnnouncement(isAlert ? message : undefined);
    const { icon, color } = SEVERITIES[severity];
    return (
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.notice}>
            <Icon icon={icon} color={color} />
            <Text variant="caption" color={color} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}
