import type { GearItem } from '@puncak/core';
import { useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { GearCard } from './GearCard';
import { styles } from './style';

/** Above this scale, a name such as "Emergency blanket" breaks mid-word in two columns. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function GearGrid({ items }: { items: GearItem[] }) {
    const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
    const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
    const listRef = useRef<FlatList<GearItem>>(null);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [items]);

    return (
        <FlatList
            // FlatList throws if numColumns changes without a remount.
            key={columnCount}
            ref={listRef}
            data={items}
            numColumns={columnCount}
            initialNumToRender={6}
            contentContainerStyle={[styles.grid, { paddingBottom }]}
            renderItem={({ item }) => (
                <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                    <GearCard item={item} />
                </View>
            )}
        />
    );
}
