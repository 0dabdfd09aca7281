import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { Text } from '@/components/primitives/text';
import { isSite, type MetricKey } from '@/helpers/metrics';

import { SiteDiagram } from './site-diagram';
import { WaistToHipRanges } from './waist-to-hip-ranges';

const styles = StyleSheet.create((theme) => ({
    section: { gap: theme.space(1), paddingTop: theme.space(1) },
}));

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    return (
        <View style={styles.section}>
            <Text role="heading" variant="subheading">
                {title}
            </Text>
            {children}
        </View>
    );
}

/** The part of an info sheet below the description. Not every metric has one. */
export function MetricDetails({ metric, sex }: { metric: MetricKey; sex: Sex }): ReactNode {
    const { t } = useTranslation('measure');
    if (isSite(metric)) {
        return <SiteDiagram sex={sex} site={metric} />;
    }
    if (metric === 'waistToHip') {
        return (
            <Section title={t('ranges.title')}>
                <WaistToHipRanges sex={sex} />
            </Section>
        );
    }
    if (metric === 'bodyFat') {
        return (
            <>
                <Section title={t('info.bodyFat.methodTitle')}>
                    <Text color="secondaryText">{t('info.bodyFat.method')}</Text>
                </Section>
                <Section title={t('info.bodyFat.accuracyTitle')}>
                    <Text color="secondaryText">{t('info.bodyFat.accuracy')}</Text>
                </Section>
            </>
        );
    }
    return null;
}
