import type { EmergencyContact } from '@puncak/core';
import { validateName, validatePhoneNumber } from '@puncak/core';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { Sheet } from '../../components/Modal/Sheet';
import { TextField } from '../../components/TextField/TextField';
import { emergencyContactChanged } from '../../store/emergencyContact/emergencyContact.slice';
import { useAppDispatch } from '../../store/hooks';

interface ContactSheetProps {
    contact: EmergencyContact | null;
    isVisible: boolean;
    onClose: () => void;
}

/** Closing the sheet keeps the draft. */
export function ContactSheet({ contact, isVisible, onClose }: ContactSheetProps) {
    const dispatch = useAppDispatch();
    const [name, setName] = useState(contact?.name ?? '');
    const [phoneNumber, setPhoneNumber] = useState(contact?.phoneNumber ?? '');
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const nameError = validateName(name);
    const phoneNumberError = validatePhoneNumber(phoneNumber);

    function handleSave() {
        setHasSubmitted(true);
        if (nameError === null && phoneNumberError === null) {
            dispatch(
                emergencyContactChanged({ name: name.trim(), phoneNumber: phoneNumber.trim() }),
            );
            onClose();
        }
    }

    function handleRemove() {
        dispatch(emergencyContactChanged(null));
        setName('');
        setPhoneNumber('');
        setHasSubmitted(false);
        onClose();
    }

    const footer = (
        <ButtonRow>
            {contact && <Button label="Remove" variant="destructive" onPress={handleRemove} />}
            <Button label="Save contact" onPress={handleSave} />
        </ButtonRow>
    );

    return (
        <Sheet
            title="Emergency contact"
            subtitle="Stored only on this phone"
            isVisible={isVisible}
            onClose={onClose}
            footer={footer}
        >
            <TextField
                label="Name"
                value={name}
                error={hasSubmitted ? nameError : null}
                autoCapitalize="words"
                onChangeText={setName}
            />
            <TextField
                label="Phone number"
                value={phoneNumber}
                error={hasSubmitted ? phoneNumberError : null}
                inputMode="tel"
                enterKeyHint="done"
                onChangeText={setPhoneNumber}
                onSubmitEditing={handleSave}
            />
        </Sheet>
    );
}
