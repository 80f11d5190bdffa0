import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

const ANSWER_OPTIONS = [
    { label: 'Yes', value: true },
    { label: 'No', value: false },
];

interface QuestionRowProps {
    question: string;
    note?: string;
    answer: boolean | undefined;
    onAnswer: (answer: boolean) => void;
}

export function QuestionRow({ question, note, answer, onAnswer }: QuestionRowProps) {
    const styles = useStyles();

    return (
        <View style={styles.question}>
            <View style={styles.questionRow}>
                <Text weight="medium" style={styles.questionText}>
                    {question}
                </Text>
                <SegmentedControl
                    label={question}
                    options={ANSWER_OPTIONS}
                    value={answer}
                    onChange={onAnswer}
                />
            </View>
            {note !== undefined && (
                <Text variant="secondary" color="textSecondary">
                    {note}
                </Text>
            )}
        </View>
    );
}
