import type { HealthConditionId } from '@puncak/core';
import { getConditionLabel, HEALTH_CONDITION_IDS } from '@puncak/core';
import type { RefObject } from 'react';
import { useEffect } from 'react';
import type { ScrollView } from 'react-native';
import { Keyboard, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import type { HealthDraft } from './healthDraft';
import { useStyles } from './style';

/** Lets the keyboard padding be applied before the scroll range is read. */
const KEYBOARD_LAYOUT_DELAY_MS = 100;

interface MedicalHistoryProps {
    draft: HealthDraft;
    notesError: string | null;
    scrollRef: RefObject<ScrollView | null>;
    onChange: (draft: HealthDraft) => void;
}

export function MedicalHistory({ draft, notesError, scrollRef, onChange }: MedicalHistoryProps) {
    const styles = useStyles();

    // The notes field is the last element, so the end of the form keeps its caret visible.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            setTimeout(() => scrollRef.current?.scrollToEnd(), KEYBOARD_LAYOUT_DELAY_MS);
        });
        return () => subscription.remove();
    }, [scrollRef]);

    function toggleCondition(conditionId: HealthConditionId) {
        const conditions = draft.conditions.includes(conditionId)
            ? draft.conditions.filter((id) => id !== conditionId)
            : [...draft.conditions, conditionId];
        onChange({ ...draft, conditions });
    }

    return (
        <View
            style={styles.history}
            // Without this, the section appears below the visible area and can be submitted unseen.
            onLayout={() => scrollRef.current?.scrollToEnd()}
        >
            <View>
                <Text role="heading" variant="heading">
                    Your medical history
                </Text>
                <Text color="textSecondary">Select everything that applies to you.</Text>
            </View>
            <View style={styles.conditions}>
                {HEALTH_CONDITION_IDS.map((conditionId, index) => {
                    const isSelected = draft.conditions.includes(conditionId);
                    const label = getConditionLabel(conditionId);
                    return (
                        <TouchableRow
                            key={conditionId}
                            role="checkbox"
                            aria-label={label}
                            aria-checked={isSelected}
                            onPress={() => toggleCondition(conditionId)}
                            style={[
                                styles.condition,
                                index % 2 === 0 ? styles.leftCondition : styles.rightCondition,
                                isSelected && styles.selectedCondition,
                            ]}
                        >
                            <Icon
                                name={isSelected ? 'check-bold' : 'plus'}
                                size={16}
                                color={isSelected ? 'onAction' : 'textSecondary'}
                            />
                            <Text
                                weight="medium"
                                color={isSelected ? 'onAction' : 'text'}
                                style={styles.conditionLabel}
                            >
                                {label}
                            </Text>
                        </TouchableRow>
                    );
                })}
            </View>
            <TextField
                multiline
                label="Anything else?"
                placeholder="Allergies, medicine, old injuries… Leave empty if there is nothing."
                autoComplete="off"
                value={draft.notes}
                error={notesError}
                onChangeText={(notes) => onChange({ ...draft, notes })}
            />
        </View>
    );
}
