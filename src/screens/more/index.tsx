import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { LargeTitle } from '@/components/layout/large-title';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { useUnits } from '@/queries/profile';
import { useServices } from '@/services/context';
import { useSampleMode } from '@/session/hooks';
import { usePreferences } from '@/session/preferences';

import { AccountCard } from './components/account-card';
import { HelpGroup } from './components/help-group';
import { LogOutButton } from './components/log-out-button';
import { ScannerRow } from './components/scanner-row';

export function MoreScreen(): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const { appVersion } = useServices().device;
    const { sample, exitSample } = useSampleMode();
    const { appearance } = usePreferences();
    const units = useUnits();
    return (
        <Screen isTab>
            <ScreenBody>
                <LargeTitle title={t('common:tabs.more')} />
                {!sample && <AccountCard />}
                <ListGroup>
                    {!sample && <ScannerRow />}
                    <ListRow
                        icon={Ruler}
                        title={t('units.title')}
                        value={t(`units.names.${units}`)}
                        onPress={() => router.navigate('/settings/units')}
                    />
                    {!sample && (
                        <ListRow
                            icon={SunMoon}
                            title={t('appearance.title')}
                            value={t(`appearance.names.${appearance}`)}
                            onPress={() => router.navigate('/settings/appearance')}
                        />
                    )}
                </ListGroup>
                <HelpGroup />
                {sample ? (
                    <Button label={t('more.exitSample')} variant="secondary" onPress={exitSample} />
                ) : (
                    <LogOutButton />
                )}
                <Text variant="footnote" color="secondaryText" isCentered>
                    {t('more.version', { version: appVersion })}
                </Text>
            </ScreenBody>
        </Screen>
    );
}
