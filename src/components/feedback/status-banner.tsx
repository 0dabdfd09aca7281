import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { MAXIMUM_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useAccount } from '@/session/context';
import { useIsOffline, useSampleMode } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        marginHorizontal: theme.space(4),
        marginTop: theme.space(2),
        paddingHorizontal: theme.space(3.5),
        borderRadius: theme.radius.smallCard,
        variants: {
            isOffline: {
                true: { backgroundColor: theme.colors.warningSurface },
                false: { backgroundColor: theme.colors.card },
            },
        },
    },
    message: { flex: 1, paddingVertical: theme.space(2.5), letterSpacing: -0.1 },
    exitLink: {
        minWidth: theme.size.touchTarget,
        minHeight: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));

/** The one banner for offline and sample mode. It takes space in the layout and covers nothing. */
export function StatusBanner(): ReactNode {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const hasAccount = useAccount() !== null;
    const { sample, exitSample } = useSampleMode();
    styles.useVariants({ isOffline });

    function leaveSample(): void {
        exitSample();
        // Scan detail is also an account's route, so it would stay open on the sample's scan.
        if (hasAccount) {
            router.dismissTo('/');
        }
    }

    if (!isOffline && !sample) {
        return null;
    }
    const color = isOffline ? 'warningText' : 'text';
    const message = sample
        ? t(isOffline ? 'banner.sampleOffline' : 'banner.sample', { name: sample.displayName })
        : t(hasAccount ? 'banner.offline' : 'banner.offlineSignedOut');
    return (
        <View style={styles.banner}>
            <Icon icon={isOffline ? WifiOff : FlaskConical} color={color} size={16} />
            <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                style={styles.message}
            >
                {message}
            </Text>
            {sample && (
                <Touchable
                    aria-label={t('banner.exitLabel')}
                    onPress={leaveSample}
                    style={styles.exitLink}
                >
                    <Text
                        variant="captionStrong"
                        color={isOffline ? color : 'accentText'}
                        maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                    >
                        {t('banner.exit')}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
