import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/buttons/chip';
import { ChipScroller } from '@/components/buttons/chip-scroller';

import type { TagOption } from '../list-items';

interface TagFilterProps {
    options: TagOption[];
    selectedTag: string | null;
    onSelectTag(tag: string | null): void;
}

export function TagFilter({ options, selectedTag, onSelectTag }: TagFilterProps): ReactNode {
    const { t } = useTranslation('scans');
    return (
        <ChipScroller label={t('filter.label')}>
            <Chip
                label={t('filter.all')}
                isSelected={selectedTag === null}
                onPress={() => onSelectTag(null)}
            />
            {options.map(({ value, label }) => (
                <Chip
                    key={value}
                    label={label}
                    isSelected={value === selectedTag}
                    onPress={() => onSelectTag(value)}
                />
            ))}
        </ChipScroller>
    );
}
