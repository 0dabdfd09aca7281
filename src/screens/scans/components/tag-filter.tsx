import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/buttons/chip';

import type { TagOption } from '../list-items';

/** In screen widths. A long history can have hundreds of tags. */
const RENDER_WINDOW_SIZE = 5;

const styles = StyleSheet.create((theme) => ({
    filter: { marginHorizontal: -theme.space(4) },
    chips: { gap: theme.space(2), paddingHorizontal: theme.space(4) },
}));

interface TagFilterProps {
    options: TagOption[];
    selectedTag: string | null;
    onSelectTag(tag: string | null): void;
}

export function TagFilter({ options, selectedTag, onSelectTag }: TagFilterProps): ReactNode {
    const { t } = useTranslation('scans');
    const chips = useMemo(
        () => [{ value: null, label: t('filter.all') }, ...options],
        [options, t],
    );
    return (
        <View role="radiogroup" aria-label={t('filter.label')} style={styles.filter}>
            <FlatList
                horizontal
                data={chips}
                keyExtractor={({ value }) => value ?? ''}
                renderItem={({ item: { value, label } }) => (
                    <Chip
                        label={label}
                        isSelected={value === selectedTag}
                        onPress={() => onSelectTag(value)}
                    />
                )}
                windowSize={RENDER_WINDOW_SIZE}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
            />
        </View>
    );
}
