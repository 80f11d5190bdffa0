import type { Difficulty } from '@puncak/core';
import { DIFFICULTIES, searchMountains } from '@puncak/core';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { FilterChips } from '../../components/Chip/FilterChips';
import { DIFFICULTY_LABELS } from '../../components/DifficultyDots/DifficultyDots';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { TabHeader } from '../../components/Screen/TabHeader';
import { SearchField } from '../../components/TextField/SearchField';
import type { TabScreenProps } from '../../navigation/types';
import { MountainList } from './MountainList';
import { styles } from './style';

const DIFFICULTY_OPTIONS = [
    { label: 'All', value: null },
    ...DIFFICULTIES.map((value) => ({ label: DIFFICULTY_LABELS[value], value })),
];

export function MountainsScreen({ navigation, route }: TabScreenProps<'Mountains'>) {
    const isPicking = route.params?.isPicking === true;
    const [query, setQuery] = useState('');
    const [difficulty, setDifficulty] = useState<Difficulty | null>(null);

    const deferredQuery = useDeferredValue(query);
    const matches = useMemo(
        () =>
            searchMountains(deferredQuery).filter(
                (mountain) => difficulty === null || mountain.difficulty === difficulty,
            ),
        [deferredQuery, difficulty],
    );
    const clearFilters = useCallback(() => {
        setQuery('');
        setDifficulty(null);
    }, []);

    // Picking lasts while a mountain's detail covers this tab, and ends on a change of tab.
    useEffect(
        () =>
            navigation.addListener('blur', () => {
                const { routes, index } = navigation.getState();
                if (isPicking && routes[index]?.key !== route.key) {
                    navigation.setParams({ isPicking: false });
                }
            }),
        [navigation, route.key, isPicking],
    );

    return (
        <ScreenFrame>
            <TabHeader
                title={isPicking ? 'Pick a mountain' : 'Mountains'}
                actions={
                    isPicking && (
                        <Button
                            label="Cancel"
                            variant="text"
                            onPress={() => navigation.navigate('Home')}
                        />
                    )
                }
            />
            <View style={styles.filters}>
                <SearchField
                    placeholder="Search by name or province"
                    value={query}
                    onChangeText={setQuery}
                />
                <FilterChips
                    label="Difficulty"
                    options={DIFFICULTY_OPTIONS}
                    value={difficulty}
                    onChange={setDifficulty}
                />
            </View>
            <MountainList mountains={matches} onClearFilters={clearFilters} />
        </ScreenFrame>
    );
}
