import { formatCount, getGearItem, getTopic, searchGuide } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { ListCard } from '../../components/Card/ListCard';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { GearItemRow } from '../../components/GuideRow/GearItemRow';
import { TopicRow } from '../../components/GuideRow/TopicRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
    const navigation = useNavigation();
    const links = searchGuide(query);

    if (links.length === 0) {
        return (
            <EmptyState
                icon="book-search-outline"
                title="No topics or gear match"
                message="Try a single word, such as cold, water or boots."
            >
                <Button label="Show all topics" onPress={onClear} />
                <Button
                    label="Ask the Assistant"
                    variant="text"
                    onPress={() => navigation.navigate('Tabs', { screen: 'Assistant' })}
                />
            </EmptyState>
        );
    }

    return (
        <>
            <SectionHeader variant="overline" title={formatCount(links.length, 'result')} />
            <ListCard>
                {links.map(({ type, id }) =>
                    type === 'topic' ? (
                        <TopicRow key={id} topic={getTopic(id)} />
                    ) : (
                        <GearItemRow key={id} item={getGearItem(id)} />
                    ),
                )}
            </ListCard>
        </>
    );
}
