import type { Mountain } from '@puncak/core';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { MountainCard } from './MountainCard';
import { styles } from './style';

function renderMountain({ item }: ListRenderItemInfo<Mountain>) {
    return <MountainCard mountain={item} />;
}

interface MountainListProps {
    mountains: Mountain[];
    onClearFilters: () => void;
}

export const MountainList = memo(function MountainList({
    mountains,
    onClearFilters,
}: MountainListProps) {
    const listRef = useRef<FlatList<Mountain>>(null);
    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [mountains]);

    return (
        <FlatList
            ref={listRef}
            data={mountains}
            renderItem={renderMountain}
            initialNumToRender={3}
            maxToRenderPerBatch={2}
            windowSize={5}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListEmptyComponent={
                <EmptyState
                    icon="image-filter-hdr-outline"
                    title="No mountains match"
                    message="Check the spelling, or try another name, province or difficulty."
                >
                    <Button label="Show all mountains" onPress={onClearFilters} />
                </EmptyState>
            }
        />
    );
});
