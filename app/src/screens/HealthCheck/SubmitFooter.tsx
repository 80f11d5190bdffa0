import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { Text } from '../../components/Text/Text';
import { QUESTION_COUNT } from './healthDraft';
import { useStyles } from './style';

interface SubmitFooterProps {
    answerCount: number;
    error: string | null;
    onSubmit: () => void;
}

export function SubmitFooter({ answerCount, error, onSubmit }: SubmitFooterProps) {
    return (
        <>
            <View style={useStyles().progress}>
                <ProgressSegments filledCount={answerCount} segmentCount={QUESTION_COUNT} />
                <Text variant="secondary" color={error ? 'danger' : 'textSecondary'}>
                    {error ?? `${answerCount} of ${QUESTION_COUNT} answered`}
                </Text>
            </View>
            <Button
                label="See my result"
                disabled={answerCount < QUESTION_COUNT || error !== null}
                onPress={onSubmit}
            />
        </>
    );
}
