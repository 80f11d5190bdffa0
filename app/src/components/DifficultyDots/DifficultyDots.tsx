import type { Difficulty } from '@puncak/core';
import { DIFFICULTIES } from '@puncak/core';
import { View } from 'react-native';
import { difficultyColors } from '../../theme';
import { useStyles } from './style';

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
    easy: 'Easy',
    moderate: 'Moderate',
    hard: 'Hard',
    expert: 'Expert',
};

/** Decorative: always show the label from `DIFFICULTY_LABELS` beside it. */
export function DifficultyDots({ difficulty }: { difficulty: Difficulty }) {
    const styles = useStyles();
    const lastFilledIndex = DIFFICULTIES.indexOf(difficulty);
    const filledStyle = { backgroundColor: difficultyColors[difficulty] };

    return (
        <View style={styles.dots}>
            {DIFFICULTIES.map((level, index) => (
                <View key={level} style={[styles.dot, index <= lastFilledIndex && filledStyle]} />
            ))}
        </View>
    );
}
