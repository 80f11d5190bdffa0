import { ScrollView } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { selectThread } from '../../../store/chat/chat.slice';
import { useAppSelector } from '../../../store/hooks';
import { useAskQuestion } from '../useAskQuestion';
import { useSuggestedQuestions } from '../useSuggestedQuestions';
import { useStyles } from './style';

export function SuggestionChips() {
    const styles = useStyles();
    const questions = useSuggestedQuestions();
    const askQuestion = useAskQuestion();
    const isEmergency = useAppSelector(
        (state) => selectThread(state).at(-1)?.intent === 'emergency',
    );
    if (isEmergency || questions.length === 0) {
        return null;
    }

    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.suggestionScroller}
            contentContainerStyle={styles.suggestionRow}
        >
            {questions.map((question) => (
                <Chip
                    key={question}
                    label={question}
                    onPress={() => askQuestion(question)}
                    style={styles.suggestion}
                />
            ))}
        </ScrollView>
    );
}
