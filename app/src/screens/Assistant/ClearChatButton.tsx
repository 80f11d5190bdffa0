import { useState } from 'react';
import { ConfirmDialog } from '../../components/Modal/ConfirmDialog';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { selectHasMessages, threadCleared } from '../../store/chat/chat.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { styles } from './style';

export function ClearChatButton() {
    const dispatch = useAppDispatch();
    const hasMessages = useAppSelector(selectHasMessages);
    const [isConfirming, setIsConfirming] = useState(false);

    function handleConfirm() {
        setIsConfirming(false);
        dispatch(threadCleared());
    }

    return (
        <>
            {hasMessages && (
                <Touchable onPress={() => setIsConfirming(true)} style={styles.clearButton}>
                    <Text variant="secondary" weight="bold" color="success" style={styles.centered}>
                        Clear chat
                    </Text>
                </Touchable>
            )}
            <ConfirmDialog
                isVisible={isConfirming}
                title="Clear this chat?"
                message="All its messages will be deleted from this phone."
                confirmLabel="Clear"
                onConfirm={handleConfirm}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
