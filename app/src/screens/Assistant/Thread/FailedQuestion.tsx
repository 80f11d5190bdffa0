import type { ChatMessage } from '@puncak/core';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { retryQuestion } from '../../../store/chat/chat.thunks';
import { useAppDispatch } from '../../../store/hooks';
import { GuideMatches } from './GuideMatches';
import { useStyles } from './style';

const FAILURE_DETAILS = {
    offline: { icon: 'wifi-off', label: "You're offline" },
    error: { icon: 'alert-circle-outline', label: 'Something went wrong' },
} as const;

export function FailedQuestion({ question }: { question: ChatMessage }) {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { icon, label } = FAILURE_DETAILS[question.failure ?? 'error'];

    return (
        <View>
            <View style={[styles.question, styles.failedQuestion]}>
                <Text selectable>{question.text}</Text>
            </View>
            <View style={styles.failureRow}>
                <View style={styles.failureReason}>
                    <Icon name={icon} size={16} color="danger" />
                    <Text role="alert" variant="secondary" color="danger" style={styles.shrinking}>
                        {label}
                    </Text>
                </View>
                <Button
                    variant="text"
                    icon="refresh"
                    label="Retry"
                    onPress={() => void dispatch(retryQuestion(question.id))}
                />
            </View>
            <GuideMatches questionText={question.text} />
        </View>
    );
}
