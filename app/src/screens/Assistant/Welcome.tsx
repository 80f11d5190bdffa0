import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { ListCard } from '../../components/Card/ListCard';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import { PrivacyNote } from './PrivacyNote';
import { styles } from './style';
import { useAskQuestion } from './useAskQuestion';
import { useSuggestedQuestions } from './useSuggestedQuestions';

export function Welcome() {
    const questions = useSuggestedQuestions();
    const askQuestion = useAskQuestion();

    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.welcome}>
            <View style={styles.introduction}>
                <Image
                    aria-hidden
                    alt=""
                    source={require('../../../assets/splash.png')}
                    style={styles.logo}
                />
                <Text role="heading" variant="heading" style={styles.centered}>
                    Ask before you climb
                </Text>
                <Text color="textSecondary" style={styles.centered}>
                    Routes, permits, gear and safety. Answers can be wrong, so check at basecamp.
                </Text>
            </View>
            <ListCard>
                {questions.map((question) => (
                    <TouchableRow
                        key={question}
                        onPress={() => askQuestion(question)}
                        style={styles.question}
                    >
                        <Text weight="medium" style={styles.questionText}>
                            {question}
                        </Text>
                        <Icon name="arrow-right" color="action" />
                    </TouchableRow>
                ))}
            </ListCard>
            <PrivacyNote />
        </ScrollView>
    );
}
