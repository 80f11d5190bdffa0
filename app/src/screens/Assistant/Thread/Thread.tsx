import type { ChatMessage } from '@puncak/core';
import { useEffect, useRef } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { selectThread } from '../../../store/chat/chat.slice';
import { useAppSelector } from '../../../store/hooks';
import { PrivacyNote } from '../PrivacyNote';
import { Message } from './Message';
import { useStyles } from './style';
import { TypingIndicator } from './TypingIndicator';

function renderMessage({ item }: ListRenderItemInfo<ChatMessage>) {
    return <Message message={item} />;
}

/** Inverted, so that it opens at the latest message and stays there when the keyboard opens. */
export function Thread() {
    const styles = useStyles();
    const thread = useAppSelector(selectThread);
    const listRef = useRef<FlatList>(null);
    const latestMessage = thread.at(-1);
    const isAwaitingReply = thread.some(({ status }) => status === 'pending');

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0 });
        if (latestMessage?.role === 'assistant') {
            AccessibilityInfo.announceForAccessibility(latestMessage.text);
        }
    }, [latestMessage]);

    return (
        <FlatList
            ref={listRef}
            inverted
            tabIndex={0}
            data={[...thread].reverse()}
            renderItem={renderMessage}
            ListHeaderComponent={isAwaitingReply ? TypingIndicator : null}
            ListFooterComponent={PrivacyNote}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.thread}
        />
    );
}
