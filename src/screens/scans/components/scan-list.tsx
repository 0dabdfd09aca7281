import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ListedScan } from '@/api/types';
import { Text } from '@/components/primitives/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useUser } from '@/queries/profile';
import { useBaselineScan } from '@/queries/scans';
import { useSessionMode } from '@/session/hooks';

import { buildListItems, type ListItem, listTagOptions } from '../list-items';
import { ListHeader } from './list-header';
import { ScanRow } from './scan-row';
import { TagFilter } from './tag-filter';

/** FlashList anchors the first visible row by default, which scrolls a new scan out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

const styles = StyleSheet.create((theme) => ({
    month: {
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(1.5),
        paddingBottom: theme.space(2.5),
    },
}));

function getItemKey(item: ListItem): string {
    return item.key;
}

function getItemType(item: ListItem): string {
    return item.type;
}

interface ScanListProps {
    scans: ListedScan[];
    refetchScans(): Promise<unknown>;
}

export function ScanList({ scans, refetchScans }: ScanListProps): ReactNode {
    const { theme } = useUnistyles();
    const { formatDate } = useFormatter();
    const baselineScanId = useBaselineScan()?.id;
    const isAccount = useSessionMode() === 'account';
    const { refetch: refetchUser } = useUser();
    const [requestedTag, setRequestedTag] = useState<string | null>(null);
    const [isRefreshing, setIsRefreshing] = useState(false);

    const tagOptions = useMemo(() => listTagOptions(scans), [scans]);
    // The filter ends when the last scan loses its tag, so the list is never empty.
    const selectedTag = tagOptions.some(({ value }) => value === requestedTag)
        ? requestedTag
        : null;
    const items = useMemo(() => buildListItems(scans, selectedTag), [scans, selectedTag]);

    const renderItem = useCallback(
        ({ item }: ListRenderItemInfo<ListItem>): ReactElement =>
            item.type === 'month' ? (
                <Text role="heading" variant="subheading" style={styles.month}>
                    {formatDate(item.firstDate, 'monthAndYear')}
                </Text>
            ) : (
                <ScanRow
                    scan={item.scan}
                    isBaseline={item.scan.id === baselineScanId}
                    isTimeShown={item.hasSharedDate}
                />
            ),
        [baselineScanId, formatDate],
    );

    async function refreshScans(): Promise<void> {
        setIsRefreshing(true);
        await Promise.all([refetchScans(), isAccount && refetchUser()]);
        setIsRefreshing(false);
    }

    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            ListHeaderComponent={
                <ListHeader>
                    {tagOptions.length > 0 && (
                        <TagFilter
                            options={tagOptions}
                            selectedTag={selectedTag}
                            onSelectTag={setRequestedTag}
                        />
                    )}
                </ListHeader>
            }
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={refreshScans}
                    tintColor={theme.colors.secondaryText}
                    colors={[theme.colors.accentText]}
                    progressBackgroundColor={theme.colors.control}
                />
            }
        />
    );
}
