import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { usePreferences } from '@/session/preferences';

const styles = StyleSheet.create((theme) => ({
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        minHeight: theme.size.touchTarget,
    },
    label: { flexShrink: 1 },
}));

export function SpeechToggle({ isReady }: { isReady: boolean }): ReactNode {
    const { t } = useTranslation('capture');
    const { isSpeechMuted, setSpeechMuted } = usePreferences();
    const unmutedHintKey = isReady ? 'speech.hint' : 'speech.waitingHint';
    return (
        <Touchable
            role="switch"
            aria-label={t('speech.label')}
            aria-checked={!isSpeechMuted}
            onPress={() => setSpeechMuted(!isSpeechMuted)}
            style={styles.toggle}
        >
            <Icon icon={isSpeechMuted ? VolumeX : Volume2} color="secondaryText" size={18} />
            <Text variant="caption" color="secondaryText" style={styles.label}>
                {t(isSpeechMuted ? 'speech.mutedHint' : unmutedHintKey)}
            </Text>
        </Touchable>
    );
}
