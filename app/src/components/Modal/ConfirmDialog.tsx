import { ScrollView, View } from 'react-native';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Text } from '../Text/Text';
import { Modal } from './Modal';
import { useStyles } from './style';

interface ConfirmDialogProps {
    isVisible: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function ConfirmDialog({
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = true,
    onConfirm,
    onCancel,
}: ConfirmDialogProps) {
    const styles = useStyles();

    return (
        <Modal label={title} position="center" isVisible={isVisible} onClose={onCancel}>
            <View style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.dialogContent}>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    <Text color="textSecondary">{message}</Text>
                </ScrollView>
                <ButtonRow>
                    <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'call' : 'filled'}
                        // The dialog stays on screen while it fades out; ignore a second tap.
                        onPress={isVisible ? onConfirm : undefined}
                    />
                </ButtonRow>
            </View>
        </Modal>
    );
}
