import type { ChatMessage } from '@puncak/core';
import { useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { spacing } from '../../../theme';

/**
 * Scrolls an inverted list to its latest message: to the first line of an answer that is taller
 * than the list, and otherwise to the end, where the rescue buttons are.
 */
export function useThreadScroll(latestMessage: ChatMessage | undefined) {
    const listRef = useRef<FlatList>(null);
    const listHeightRef = useRef(Infinity);
    const isAnswer = latestMessage?.intent === 'hiking';

    useEffect(() => {
        if (!isAnswer) {
            listRef.current?.scrollToOffset({ offset: 0 });
        }
    }, [isAnswer, latestMessage]);

    function handleListLayout({ nativeEvent }: LayoutChangeEvent) {
        listHeightRef.current = nativeEvent.layout.height;
    }

    function handleLatestMessageLayout({ nativeEvent }: LayoutChangeEvent) {
        if (isAnswer) {
            const overflow = nativeEvent.layout.height + spacing.xxl - listHeightRef.current;
            listRef.current?.scrollToOffset({ offset: Math.max(overflow, 0), animated: false });
        }
    }

    return { listRef, handleListLayout, handleLatestMessageLayout };
}
