import { useEffect } from 'react';
import { AccessibilityInfo, FlatList, View } from 'react-native';
import { selectThread } from '../../../store/chat/chat.slice';
import { useAppSelector } from '../../../store/hooks';
import { PrivacyNote } from '../PrivacyNote';
import { Message } from './Message';
import { useStyles } from './style';
import { TypingIndicator } from './TypingIndicator';
import { useThreadScroll } from './useThreadScroll';

/** Inverted, so that it opens at the latest message and stays there when the keyboard opens. */
export function Thread() {
    const styles = useStyles();
    const thread = useAppSelector(selectThread);
    const latestMessage = thread.at(-1);
    const { listRef, handleListLayout, handleLatestMessageLayout } = useThreadScroll(latestMessage);
    const isAwaitingReply = thread.some(({ status }) => status === 'pending');

    useEffect(() => {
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
            renderItem={({ item }) => (
                <View onLayout={item === latestMessage ? handleLatestMessageLayout : undefined}>
                    <Message message={item} />
                </View>
            )}
            onLayout={handleListLayout}
            ListHeaderComponent={isAwaitingReply ? TypingIndicator : null}
            ListFooterComponent={PrivacyNote}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.thread}
        />
    );
}
