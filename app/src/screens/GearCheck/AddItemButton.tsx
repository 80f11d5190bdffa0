import type { CustomGearItem } from '@puncak/core';
import { MIN_ESSENTIAL_COUNT, validateCustomItemName } from '@puncak/core';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Modal/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { useAppDispatch } from '../../store/hooks';
import { customItemAdded } from '../../store/trips/trips.slice';

const GROUP_OPTIONS = [
    { label: 'Essential', value: true },
    { label: 'Optional', value: false },
];

interface AddItemButtonProps {
    tripId: string;
    customItems: CustomGearItem[];
}

/** Opens the sheet for a custom item. The typed name is kept if the sheet is dismissed. */
export function AddItemButton({ tripId, customItems }: AddItemButtonProps) {
    const dispatch = useAppDispatch();
    const [isOpen, setIsOpen] = useState(false);
    const [name, setName] = useState('');
    const [essential, setEssential] = useState(false);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const error = validateCustomItemName(name, customItems);

    function handleSubmit() {
        setHasSubmitted(isOpen && error !== null);
        if (error === null) {
            dispatch(
                customItemAdded({ tripId, item: { id: nanoid(), name: name.trim(), essential } }),
            );
            setIsOpen(false);
            setName('');
            setEssential(false);
        }
    }

    return (
        <>
            <Button label="Add item" icon="plus" variant="text" onPress={() => setIsOpen(true)} />
            <Sheet
                title="Add your own item"
                isVisible={isOpen}
                onClose={() => setIsOpen(false)}
                footer={<Button label="Add to my list" onPress={handleSubmit} />}
            >
                <TextField
                    autoFocus
                    label="Item name"
                    placeholder="For example, inhaler"
                    value={name}
                    error={hasSubmitted ? error : null}
                    enterKeyHint="done"
                    onChangeText={setName}
                    onSubmitEditing={handleSubmit}
                />
                <SegmentedControl
                    label="Add as"
                    options={GROUP_OPTIONS}
                    value={essential}
                    onChange={setEssential}
                />
                <Text variant="secondary" color="textSecondary">
                    {`An essential counts towards the minimum of ${MIN_ESSENTIAL_COUNT}.`}
                </Text>
            </Sheet>
        </>
    );
}
