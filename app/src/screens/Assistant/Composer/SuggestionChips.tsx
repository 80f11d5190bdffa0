import { ScrollView } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { useAskQuestion } from '../useAskQuestion';
import { useSuggestedQuestions } from '../useSuggestedQuestions';
import { useStyles } from './style';

export function SuggestionChips() {
    const styles = useStyles();
    const questions = useSuggestedQuestions();
    const askQuestion = useAskQuestion();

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
