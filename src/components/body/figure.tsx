import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { Sex } from '@/api/types';

import { getFigureSource } from './figure-sources';

const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A decorative body in the scan pose. It fits its parent, and its own aspect ratio is 2:3. */
export function Figure({ sex }: { sex: Sex | undefined }): ReactNode {
    return (
        <Image
            source={getFigureSource('front', sex)}
            accessibilityLabel=""
            contentFit="contain"
            style={IMAGE_STYLE}
        />
    );
}
