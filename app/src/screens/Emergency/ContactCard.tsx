import { toDialableNumber } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { CallButton } from '../../components/Button/CallButton';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { selectEmergencyContact } from '../../store/emergencyContact/emergencyContact.slice';
import { useAppSelector } from '../../store/hooks';
import { ContactSheet } from './ContactSheet';
import { useStyles } from './style';

export function ContactCard() {
    const styles = useStyles();
    const contact = useAppSelector(selectEmergencyContact);
    const [isEditing, setIsEditing] = useState(false);

    return (
        <Card isFlush>
            {contact ? (
                <>
                    <ListRow
                        title={contact.name}
                        subtitle={contact.phoneNumber}
                        leading={<IconTile icon="account-heart-outline" />}
                        trailing={
                            <IconButton
                                icon="pencil-outline"
                                label="Edit emergency contact"
                                variant="muted"
                                onPress={() => setIsEditing(true)}
                            />
                        }
                    />
                    <View style={styles.rowDetails}>
                        <CallButton
                            phoneNumber={toDialableNumber(contact.phoneNumber)}
                            label="Call emergency contact"
                            variant="tonal"
                            isCompact
                        />
                    </View>
                </>
            ) : (
                <ListRow
                    title="Add emergency contact"
                    subtitle="Optional. Your SMS goes to them."
                    leading={<IconTile icon="account-plus-outline" />}
                    onPress={() => setIsEditing(true)}
                />
            )}
            <ContactSheet
                contact={contact}
                isVisible={isEditing}
                onClose={() => setIsEditing(false)}
            />
        </Card>
    );
}
