import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

interface IconProps {
    icon: LucideIcon;
    color?: ColorName;
    size?: number;
    strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({
    icon: Glyph,
    color = 'text',
    size = 20,
    strokeWidth = 2,
}: IconProps): ReactNode {
    const { theme } = useUnistyles();
    return (
        <View aria-hidden>
            <Glyph color={theme.colors[color]} size={size} strokeWidth={strokeWidth} />
        </View>
    );
}
