import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { TabHeader } from '../../components/Screen/TabHeader';
import { SearchField } from '../../components/TextField/SearchField';
import { Library } from './Library';
import { SearchResults } from './SearchResults';

export function LearnScreen() {
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query.trim());
    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);

    return (
        <Screen header={<TabHeader title="Learn" />} scrollRef={scrollRef}>
            <SearchField
                placeholder="Search topics and gear"
                value={query}
                onChangeText={setQuery}
            />
            {deferredQuery === '' ? (
                <Library />
            ) : (
                <SearchResults query={deferredQuery} onClear={() => setQuery('')} />
            )}
        </Screen>
    );
}
