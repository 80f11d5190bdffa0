import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
    hasUnsavedInput: boolean;
    title: string;
    message: string;
}

/** Asks for confirmation before the screen is closed while `hasUnsavedInput` is true. */
export function DiscardDialog({ hasUnsavedInput, title, message }: DiscardDialogProps) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

    function handleDiscard() {
        setBlockedAction(null);
        if (blockedAction) {
            navigation.dispatch(blockedAction);
        }
    }

    return (
        <ConfirmDialog
            isVisible={blockedAction !== null}
            title={title}
            message={message}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={handleDiscard}
            onCancel={() => setBlockedAction(null)}
        />
    );
}
