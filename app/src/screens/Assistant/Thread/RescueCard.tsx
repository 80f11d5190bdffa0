import type { ChatMessage } from '@puncak/core';
import { SEARCH_AND_RESCUE_NUMBER } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/Button/ButtonRow';
import { CallButton } from '../../../components/Button/CallButton';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Text } from '../../../components/Text/Text';
import { LinkChips } from './LinkChips';
import { useStyles } from './style';

export function RescueCard({ reply }: { reply: ChatMessage }) {
    const styles = useStyles();
    const navigation = useNavigation();

    return (
        <Card style={styles.reply}>
            <View style={styles.rescueHeader}>
                <IconTile icon="alarm-light" tone="danger" />
                <Text role="heading" variant="section" style={styles.shrinking}>
                    Call rescue now
                </Text>
            </View>
            <Text selectable>{reply.text}</Text>
            <ButtonRow>
                <CallButton
                    isCompact
                    label={`Call ${SEARCH_AND_RESCUE_NUMBER}`}
                    phoneNumber={SEARCH_AND_RESCUE_NUMBER}
                />
                <Button
                    isCompact
                    variant="dangerTonal"
                    label="Emergency card"
                    onPress={() => navigation.navigate('Emergency')}
                />
            </ButtonRow>
            <LinkChips links={reply.links} />
        </Card>
    );
}
