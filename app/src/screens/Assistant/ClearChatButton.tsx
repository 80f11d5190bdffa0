import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmDialog } from '../../components/Modal/ConfirmDialog';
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
                <Button
                    variant="text"
                    label="Clear chat"
                    onPress={() => setIsConfirming(true)}
                    style={styles.clearButton}
                />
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
