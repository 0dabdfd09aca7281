import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex, Site } from '@/api/types';
import { Glow } from '@/components/body/glow';
import { Text } from '@/components/primitives/text';

import { SiteFigure } from './site-figure';

const styles = StyleSheet.create((theme) => ({
    frame: {
        alignItems: 'center',
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.screen,
    },
    sideLabels: {
        ...StyleSheet.absoluteFillObject,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        padding: theme.space(4),
    },
}));

/** Shows where site is measured. The figure faces the user, so its sides are labeled. */
export function SiteDiagram({ sex, site }: { sex: Sex; site: Site }): ReactNode {
    const { t } = useTranslation(['measure', 'metrics']);
    const label = t('info.figure', { metric: t(`metrics:labels.${site}`) });
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            <Glow />
            <SiteFigure sex={sex} site={site} />
            <View style={styles.sideLabels}>
                <Text variant="footnote" color="secondaryText">
                    {t('info.right')}
                </Text>
                <Text variant="footnote" color="secondaryText">
                    {t('info.left')}
                </Text>
            </View>
        </View>
    );
}
