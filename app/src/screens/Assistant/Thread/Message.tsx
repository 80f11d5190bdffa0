import type { ChatMessage } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { Text } from '../../../components/Text/Text';
import { FailedQuestion } from './FailedQuestion';
import { LinkChips } from './LinkChips';
import { RescueCard } from './RescueCard';
import { useStyles } from './style';

export const Message = memo(function Message({ message }: { message: ChatMessage }) {
    const styles = useStyles();

    if (message.status === 'failed') {
        return <FailedQuestion question={message} />;
    }
    if (message.role === 'user') {
        return (
            <View style={styles.question}>
                <Text selectable color="onPrimary">
                    {message.text}
                </Text>
            </View>
        );
    }
    if (message.intent === 'emergency') {
        return <RescueCard reply={message} />;
    }
    return (
        <Card style={styles.reply}>
            <Text selectable>{message.text}</Text>
            <LinkChips links={message.links} />
        </Card>
    );
});
