import { countMessageCharacters, isValidMessageText } from '@puncak/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { useColors } from '../../../theme';
import { useAskQuestion } from '../useAskQuestion';
import { CharacterCounter } from './CharacterCounter';
import { useStyles } from './style';

const INPUT_LABEL = 'Ask about hiking';

/** Holds the draft, so that a keystroke renders nothing else. `suggestions` show while it is empty. */
export function Composer({ suggestions }: { suggestions: ReactNode }) {
    const styles = useStyles();
    const colors = useColors();
    const askQuestion = useAskQuestion();
    const [draft, setDraft] = useState('');
    const canSend = isValidMessageText(draft);

    function handleSend() {
        if (canSend) {
            askQuestion(draft);
            setDraft('');
        }
    }

    return (
        <View style={styles.composer}>
            {draft === '' && suggestions}
            <CharacterCounter characterCount={countMessageCharacters(draft)} />
            <View style={styles.field}>
                <TextInput
                    multiline
                    aria-label={INPUT_LABEL}
                    placeholder={INPUT_LABEL}
                    placeholderTextColor={colors.textSecondary}
                    value={draft}
                    onChangeText={setDraft}
                    enterKeyHint="send"
                    submitBehavior="submit"
                    onSubmitEditing={handleSend}
                    maxFontSizeMultiplier={2}
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="action"
                    disabled={!canSend}
                    onPress={handleSend}
                />
            </View>
        </View>
    );
}
