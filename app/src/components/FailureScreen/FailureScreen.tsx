import { SEARCH_AND_RESCUE_NUMBER } from '@puncak/core';
import { View } from 'react-native';
import { Button } from '../Button/Button';
import { CallButton } from '../Button/CallButton';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';
import { styles } from './style';

interface FailureScreenProps {
    title: string;
    message: string;
    onRetry: () => void;
}

/** Replaces the whole app. It needs neither the store nor navigation, and can still call rescue. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
    return (
        <Screen>
            <View style={styles.centered}>
                <EmptyState icon="alert-outline" tone="warning" title={title} message={message}>
                    <Button label="Try again" onPress={onRetry} />
                    <CallButton
                        phoneNumber={SEARCH_AND_RESCUE_NUMBER}
                        label={`Call ${SEARCH_AND_RESCUE_NUMBER} · Search and rescue`}
                    />
                </EmptyState>
            </View>
        </Screen>
    );
}
