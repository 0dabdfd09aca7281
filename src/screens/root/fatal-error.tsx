import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { IconTile } from '@/components/primitives/icon-tile';

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, padding: theme.space(4), backgroundColor: theme.colors.screen },
}));

/** Shown when rendering throws or storage cannot open, so it depends on no provider. */
export function FatalErrorScreen({ retry }: { retry(): void }): ReactNode {
    const { t } = useTranslation();
    useEffect(hideSplashScreen, []);
    return (
        <View style={styles.screen}>
            <EmptyState
                illustration={<IconTile icon={TriangleAlert} size="large" />}
                title={t('crash.title')}
                message={t('crash.message')}
            >
                <Button label={t('actions.retry')} onPress={retry} />
            </EmptyState>
        </View>
    );
}
