import { gearItems } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { FilterChips } from '../../components/Chip/FilterChips';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { GearGrid } from './GearGrid';
import { styles } from './style';

const CATEGORIES = [...new Set(gearItems.map(({ category }) => category))].sort();

const FILTER_OPTIONS = [
    { label: 'All', value: gearItems },
    { label: 'Essential', value: gearItems.filter(({ essential }) => essential) },
    ...CATEGORIES.map((label) => ({
        label,
        value: gearItems.filter(({ category }) => category === label),
    })),
];

export function GearCatalogueScreen() {
    const [visibleItems, setVisibleItems] = useState(gearItems);

    return (
        <ScreenFrame>
            <ScreenHeader title="Gear" />
            <View style={styles.filters}>
                <FilterChips
                    label="Category"
                    options={FILTER_OPTIONS}
                    value={visibleItems}
                    onChange={setVisibleItems}
                />
            </View>
            <GearGrid items={visibleItems} />
        </ScreenFrame>
    );
}
