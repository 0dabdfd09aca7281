import { Image } from 'expo-image';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ListedScan, ScanFileName } from '@/api/types';
import { Icon } from '@/components/primitives/icon';
import { useScanFileUri } from '@/queries/scan-files';

const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});

interface ScanImageProps {
    scan: ListedScan;
    name: Extract<ScanFileName, `${string}.webp`>;
}

/** A decorative stored image of scan that fills its parent, or an icon when it cannot load. */
export function ScanImage({ scan, name }: ScanImageProps): ReactNode {
    const { data: uri, isError } = useScanFileUri(scan, name);
    return (
        <View aria-hidden style={styles.fill}>
            {uri === undefined ? (
                isError && <Icon icon={PersonStanding} color="border" size={32} />
            ) : (
                <Image
                    source={{ uri }}
                    recyclingKey={uri}
                    cachePolicy="memory"
                    contentFit="contain"
                    style={IMAGE_STYLE}
                />
            )}
        </View>
    );
}
