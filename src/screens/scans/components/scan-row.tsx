import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isReadyScan, SLOW_RESULT_MS } from '@/api/scan-state';
import type { ListedScan, ReadyScan } from '@/api/types';
import { ScanImage } from '@/components/body/scan-image';
import { Spinner } from '@/components/feedback/spinner';
import { BaselineBadge } from '@/components/metrics/baseline-badge';
import { Badge } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { ValueText } from '@/components/primitives/value-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useScanProgress } from '@/queries/scan-progress';

const MAXIMUM_VISIBLE_TAG_COUNT = 2;

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        marginHorizontal: theme.space(4),
        marginBottom: theme.space(3),
        padding: theme.space(2.5),
        paddingRight: theme.space(5),
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
    },
    thumbnail: {
        width: theme.space(17),
        height: theme.space(20),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.control,
    },
    // The image has a margin above the head and none below the feet.
    image: {
        flex: 1,
        alignSelf: 'stretch',
        marginTop: -theme.space(2),
        marginBottom: theme.space(1.5),
    },
    content: {
        flex: 1,
        gap: theme.space(2),
        variants: {
            hasLargeText: { true: {}, false: { flexDirection: 'row', alignItems: 'center' } },
        },
    },
    summary: { gap: theme.space(1), variants: { hasLargeText: { true: {}, false: { flex: 1 } } } },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(1) },
    bodyFat: { variants: { hasLargeText: { true: {}, false: { alignItems: 'flex-end' } } } },
}));

interface RowLayoutProps extends PropsWithChildren {
    scan: ListedScan;
    href: Href;
    thumbnail: ReactNode;
    trailing: ReactNode;
}

function RowLayout({ scan, href, thumbnail, trailing, children }: RowLayoutProps): ReactNode {
    const { formatDate } = useFormatter();
    styles.useVariants({ hasLargeText: useHasLargeText() });
    return (
        <Touchable onPress={() => router.navigate(href)} style={styles.row}>
            <View aria-hidden style={styles.thumbnail}>
                {thumbnail}
            </View>
            <View style={styles.content}>
                <View style={styles.summary}>
                    <Text variant="label">{formatDate(scan.localDate, 'weekday')}</Text>
                    {children}
                </View>
                {trailing}
            </View>
        </Touchable>
    );
}

function ReadyRow({
    scan,
    isBaseline,
    isTimeShown,
}: ScanRowProps & { scan: ReadyScan }): ReactNode {
    const { t } = useTranslation('scans');
    const { formatScanValue, formatTime, getUnit } = useFormatter();
    styles.useVariants({ hasLargeText: useHasLargeText() });
    const hiddenTagCount = scan.tags.length - MAXIMUM_VISIBLE_TAG_COUNT;
    return (
        <RowLayout
            scan={scan}
            href={`/scan/${scan.id}`}
            thumbnail={
                <View style={styles.image}>
                    <ScanImage scan={scan} name="thumbnail.webp" />
                </View>
            }
            trailing={
                <View style={styles.bodyFat}>
                    <ValueText
                        value={formatScanValue(scan, 'bodyFat')}
                        unit={getUnit('bodyFat')}
                        variant="heading"
                    />
                    <Text variant="footnote" color="secondaryText">
                        {t('row.bodyFat')}
                    </Text>
                </View>
            }
        >
            {isTimeShown && (
                <Text variant="caption" color="secondaryText">
                    {formatTime(scan.localTime)}
                </Text>
            )}
            {(isBaseline || scan.tags.length > 0) && (
                <View style={styles.badges}>
                    {isBaseline && <BaselineBadge />}
                    {scan.tags.slice(0, MAXIMUM_VISIBLE_TAG_COUNT).map((tag) => (
                        <Badge key={tag} label={tag} numberOfLines={1} />
                    ))}
                    {hiddenTagCount > 0 && <Badge label={t('row.moreTags', { hiddenTagCount })} />}
                </View>
            )}
        </RowLayout>
    );
}

/** A running or failed scan. */
function StatusRow({ scan }: { scan: ListedScan }): ReactNode {
    const { t } = useTranslation(['scans', 'capture']);
    const hasLargeText = useHasLargeText();
    const { state, failureReason } = scan;
    const elapsedMs =
        useScanProgress(failureReason ? null : scan.id).data?.scan.phaseElapsedMs ?? 0;

    function getStatusText(): string {
        if (failureReason) {
            return t(`capture:failures.${failureReason}.title`);
        }
        if (elapsedMs >= SLOW_RESULT_MS) {
            return t('capture:stages.slow.title');
        }
        return t(
            `row.states.${state === 'capturing' || state === 'uploading' ? state : 'processing'}`,
        );
    }

    return (
        <RowLayout
            scan={scan}
            href={`/scan/${scan.id}/progress`}
            trailing={!hasLargeText && <Icon icon={ChevronRight} color="secondaryText" />}
            thumbnail={
                failureReason ? (
                    <Icon icon={TriangleAlert} color="dangerText" size={24} />
                ) : (
                    <Spinner color="accentText" />
                )
            }
        >
            <Text variant="captionStrong" color={failureReason ? 'dangerText' : 'accentText'}>
                {getStatusText()}
            </Text>
        </RowLayout>
    );
}

interface ScanRowProps {
    scan: ListedScan;
    isBaseline: boolean;
    isTimeShown: boolean;
}

export const ScanRow = memo(function ScanRow({ scan, ...props }: ScanRowProps): ReactNode {
    return isReadyScan(scan) ? <ReadyRow scan={scan} {...props} /> : <StatusRow scan={scan} />;
});
