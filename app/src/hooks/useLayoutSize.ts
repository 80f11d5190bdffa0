import type { Size } from '@puncak/core';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives the returned `onLayout`; null until it is laid out. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({ nativeEvent }: LayoutChangeEvent) {
        const { width, height } = nativeEvent.layout;
        // A view on a hidden screen reports zero; its last real size stays valid.
        if (width > 0) {
            setSize({ width, height });
        }
    }

    return [size, handleLayout];
}
