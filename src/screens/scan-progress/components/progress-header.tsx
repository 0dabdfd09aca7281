import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { MAXIMUM_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { usePreferences } from '@/session/preferences';

const styles = StyleSheet.create((theme, runtime) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: theme.space(4),
        paddingTop: runtime.insets.top + theme.space(2),
        paddingBottom: theme.space(2),
        backgroundColor: theme.colors.accent,
    },
    title: { flex: 1 },
    trailing: { width: theme.size.touchTarget },
}));

interface ProgressHeaderProps {
    title: string;
    hasSpeech: boolean;
}

export const ProgressHeader = memo(function ProgressHeader({
    title,
    hasSpeech,
}: ProgressHeaderProps): ReactNode {
    const { t } = useTranslation('capture');
    const { isSpeechMuted, setSpeechMuted } = usePreferences();
    return (
        <View style={styles.header}>
            <StatusBar style="dark" />
            <IconButton
                icon={ChevronDown}
                label={t('minimize')}
                variant="onAccent"
                onPress={() => router.dismissTo('/')}
            />
            <Text
                role="heading"
                variant="label"
                color="onAccent"
                isCentered
                maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                style={styles.title}
            >
                {title}
            </Text>
            <View style={styles.trailing}>
                {hasSpeech && (
                    <IconButton
                        icon={isSpeechMuted ? VolumeX : Volume2}
                        label={t(isSpeechMuted ? 'speech.unmute' : 'speech.mute')}
                        variant="onAccent"
                        onPress={() => setSpeechMuted(!isSpeechMuted)}
                    />
                )}
            </View>
        </View>
    );
});
