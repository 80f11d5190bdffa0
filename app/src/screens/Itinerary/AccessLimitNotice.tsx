import { setAccessConfirmed } from '@puncak/core';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmDialog } from '../../components/Modal/ConfirmDialog';
import { Notice } from '../../components/Notice/Notice';
import { WARNING_ICONS } from '../../components/WarningRow/warningStyles';
import type { ScheduleEditorProps } from './types';

interface AccessLimitNoticeProps extends ScheduleEditorProps {
    limitName: string;
}

export function AccessLimitNotice({ limitName, itinerary, onChange }: AccessLimitNoticeProps) {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const { schedule, top } = itinerary;
    const title = `Reported closed beyond ${limitName}`;

    function confirmAccess() {
        setIsDialogOpen(false);
        onChange(setAccessConfirmed(schedule, true));
    }

    return (
        <>
            <Notice
                icon={WARNING_ICONS.accessLimit}
                tone={schedule.isAccessConfirmed ? 'danger' : 'warning'}
                title={title}
                message={`This plan turns around at ${top.checkpoint.name}.`}
            >
                {schedule.isAccessConfirmed ? (
                    <Button
                        label={`End at ${limitName}`}
                        variant="text"
                        onPress={() => onChange(setAccessConfirmed(schedule, false))}
                    />
                ) : (
                    <Button
                        label="Plan the full route"
                        variant="text"
                        onPress={() => setIsDialogOpen(true)}
                    />
                )}
            </Notice>
            <ConfirmDialog
                isVisible={isDialogOpen}
                title="Has the route reopened?"
                message={`Go beyond ${limitName} only if the park or basecamp has told you that it is open. Your times and stops will be planned again.`}
                confirmLabel="Yes, it is open"
                isDestructive={false}
                onConfirm={confirmAccess}
                onCancel={() => setIsDialogOpen(false)}
            />
        </>
    );
}
