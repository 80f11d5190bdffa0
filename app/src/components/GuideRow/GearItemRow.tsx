import type { GearItem } from '@puncak/core';
import { useOpenContent } from '../../hooks/useOpenContent';
import { GearImage } from '../ContentImage/GearImage';
import { ListRow } from '../ListRow/ListRow';
import { styles } from './style';

export function GearItemRow({ item }: { item: GearItem }) {
    const openContent = useOpenContent();

    return (
        <ListRow
            title={item.name}
            subtitle={item.summary}
            leading={<GearImage item={item} style={styles.thumbnail} />}
            onPress={() => openContent({ type: 'gear', id: item.id })}
        />
    );
}
