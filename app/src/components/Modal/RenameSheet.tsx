import { validateName } from '@puncak/core';
import { useState } from 'react';
import { Button } from '../Button/Button';
import { TextField } from '../TextField/TextField';
import { Sheet } from './Sheet';

interface RenameSheetProps {
    title: string;
    fieldLabel: string;
    name: string;
    isVisible: boolean;
    /** Receives the trimmed, valid name. */
    onSave: (name: string) => void;
    onClose: () => void;
}

export function RenameSheet({
    title,
    fieldLabel,
    name,
    isVisible,
    onSave,
    onClose,
}: RenameSheetProps) {
    const [draft, setDraft] = useState(name);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const error = validateName(draft);

    function handleSubmit() {
        setHasSubmitted(true);
        if (error === null) {
            onSave(draft.trim());
            onClose();
        }
    }

    return (
        <Sheet
            title={title}
            isVisible={isVisible}
            onClose={onClose}
            footer={<Button label="Save name" onPress={handleSubmit} />}
        >
            <TextField
                autoFocus
                label={fieldLabel}
                value={draft}
                error={hasSubmitted ? error : null}
                enterKeyHint="done"
                onChangeText={setDraft}
                onSubmitEditing={handleSubmit}
            />
        </Sheet>
    );
}
