import { formatCount } from '@puncak/core';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectUnreadableRecordCount,
    unreadableRecordsAcknowledged,
} from '../../store/persistence/storage.slice';

export function UnreadableDataNotice() {
    const dispatch = useAppDispatch();
    const recordCount = useAppSelector(selectUnreadableRecordCount);
    if (recordCount === 0) {
        return null;
    }

    return (
        <Notice
            icon="file-alert-outline"
            tone="warning"
            title={`${formatCount(recordCount, 'saved item')} could not be opened`}
            message="Nothing was deleted, and everything else is here. If a newer version of Puncak saved it, update the app."
        >
            <Button
                label="Dismiss"
                variant="text"
                onPress={() => dispatch(unreadableRecordsAcknowledged())}
            />
        </Notice>
    );
}
