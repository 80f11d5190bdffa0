import { LOCAL_EMERGENCY_NUMBER, SEARCH_AND_RESCUE_NUMBER } from '@puncak/core';
import { CallButton } from '../../components/Button/CallButton';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

export function CallCard() {
    const styles = useStyles();

    return (
        <Card isRaised style={styles.callCard}>
            <CallButton
                phoneNumber={SEARCH_AND_RESCUE_NUMBER}
                label={`Call ${SEARCH_AND_RESCUE_NUMBER} · Search and rescue`}
                style={styles.rescueButton}
            />
            <CallButton
                phoneNumber={LOCAL_EMERGENCY_NUMBER}
                label={`Call ${LOCAL_EMERGENCY_NUMBER}`}
                variant="dangerTonal"
            />
            <Text variant="secondary" color="textSecondary" style={styles.centered}>
                {`${LOCAL_EMERGENCY_NUMBER}: Local emergency line, where available`}
            </Text>
        </Card>
    );
}
