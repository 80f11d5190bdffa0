import { toDialableNumber } from '@puncak/core';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { Text } from '../../components/Text/Text';
import { useServices } from '../../providers/ServicesProvider';
import { selectEmergencyContact } from '../../store/emergencyContact/emergencyContact.slice';
import { useAppSelector } from '../../store/hooks';

const FEEDBACK = {
    copied: { color: 'success', text: 'Copied. Paste it into any app.' },
    copyFailed: { color: 'danger', text: 'Copying did not work. Read it out instead.' },
    smsFailed: { color: 'danger', text: 'SMS did not open. Copy the message into another app.' },
} as const;

export function MessageActions({ message }: { message: string }) {
    const { device } = useServices();
    const contact = useAppSelector(selectEmergencyContact);
    const [outcome, setOutcome] = useState<keyof typeof FEEDBACK | null>(null);

    function handleSendSms() {
        const recipients = contact ? [toDialableNumber(contact.phoneNumber)] : [];
        setOutcome(null);
        device.composeSms(recipients, message).catch(() => setOutcome('smsFailed'));
    }

    function handleCopy() {
        device.copyText(message).then(
            () => setOutcome('copied'),
            () => setOutcome('copyFailed'),
        );
    }

    return (
        <>
            <ButtonRow>
                <Button
                    label="Send by SMS"
                    icon="message-text-outline"
                    variant="tonal"
                    isCompact
                    onPress={handleSendSms}
                />
                <Button
                    label="Copy"
                    icon="content-copy"
                    variant="tonal"
                    isCompact
                    onPress={handleCopy}
                />
            </ButtonRow>
            {outcome && (
                <Text role="alert" variant="secondary" color={FEEDBACK[outcome].color}>
                    {FEEDBACK[outcome].text}
                </Text>
            )}
        </>
    );
}
