import { MAX_MESSAGE_LENGTH } from '@puncak/core';
import { Text } from '../../../components/Text/Text';
import { useStyles } from './style';

const MIN_VISIBLE_COUNT = MAX_MESSAGE_LENGTH - 50;

/** The input has no `maxLength`, which would cut pasted text and count an emoji twice. */
export function CharacterCounter({ characterCount }: { characterCount: number }) {
    const styles = useStyles();
    if (characterCount < MIN_VISIBLE_COUNT) {
        return null;
    }
    const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
    const counter = `${characterCount}/${MAX_MESSAGE_LENGTH}`;

    return (
        <Text
            role={isTooLong ? 'alert' : undefined}
            variant="caption"
            color={isTooLong ? 'danger' : 'textSecondary'}
            style={styles.counter}
        >
            {isTooLong ? `Too long to send · ${counter}` : counter}
        </Text>
    );
}
