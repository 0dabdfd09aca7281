import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

interface LayoutSize {
    /** 0 by 0 until the first layout. */
    size: Size;
    handleLayout(event: LayoutChangeEvent): void;
}

export function useLayoutSize(): LayoutSize {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    return { size, handleLayout: (event) => setSize(event.nativeEvent.layout) };
}
