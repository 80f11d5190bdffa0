import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ConfirmDialog } from '../../components/Modal/ConfirmDialog';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { usePersistence } from '../../providers/PersistenceProvider';

export function DataSection() {
    const { deleteAllData } = usePersistence();
    const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting' | 'deleted' | 'failed'>(
        'idle',
    );

    function handleConfirm() {
        setStatus('deleting');
        deleteAllData().then(
            () => setStatus('deleted'),
            () => setStatus('failed'),
        );
    }

    return (
        <Card>
            <Text>
                There is no account. Your trips stay on this phone, with health answers and chat
                encrypted. Only the messages you send to the Assistant go to our server.
            </Text>
            {status === 'deleted' && (
                <View role="alert">
                    <Notice
                        icon="check-bold"
                        tone="success"
                        message="All your data has been deleted."
                    />
                </View>
            )}
            {status === 'failed' && (
                <View role="alert">
                    <Notice
                        icon="alert"
                        tone="danger"
                        message="Not everything could be deleted. Please try again."
                    />
                </View>
            )}
            <Button
                isCompact
                label="Delete all my data"
                icon="trash-can-outline"
                variant="dangerTonal"
                disabled={status === 'deleting'}
                onPress={() => setStatus('confirming')}
            />
            <ConfirmDialog
                isVisible={status === 'confirming'}
                title="Delete all your data?"
                message="Your trips, gear lists, health answers, imported routes, chat, emergency contact and saved forecasts will be deleted. This cannot be undone."
                confirmLabel="Delete everything"
                onConfirm={handleConfirm}
                onCancel={() => setStatus('idle')}
            />
        </Card>
    );
}
