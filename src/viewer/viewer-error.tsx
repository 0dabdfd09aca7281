import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** The stage has a fixed height, which larger text would overflow. */
const MAXIMUM_FONT_SCALE = 1.4;

const styles = StyleSheet.create((theme) => ({
    overlay: {
        ...StyleSheet.absoluteFillObject,
        alignItems: 'center',
        justifyContent: 'center',
    },
    card: { alignItems: 'center', gap: theme.space(2), width: theme.space(68) },
}));

interface ViewerErrorProps {
    icon: LucideIcon;
    title: string;
    message: string;
    onRetry?(): void;
}

/** A message card at the center of the stage. */
export function ViewerError({ icon, title, message, onRetry }: ViewerErrorProps): ReactNode {
    const { t } = useTranslation();
    useAnnouncement(title);
    return (
        <View style={styles.overlay}>
            <Card role="alert" size="small" style={styles.card}>
                <Icon icon={icon} color="secondaryText" size={24} />
                <Text variant="label" isCentered maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                    {title}
                </Text>
                <Text
                    variant="caption"
                    color="secondaryText"
                    isCentered
                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                >
                    {message}
                </Text>
                {onRetry && (
                    <Button
                        label={t('actions.retry')}
                        variant="secondary"
                        size="small"
                        onPress={onRetry}
                    />
                )}
            </Card>
        </View>
    );
}
