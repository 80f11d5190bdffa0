import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/network/network.slice';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

interface ExpiredForecastNoticeProps {
    updatedLabel: string;
    isUpdating: boolean;
    onRetry: () => void;
}

export function ExpiredForecastNotice({
    updatedLabel,
    isUpdating,
    onRetry,
}: ExpiredForecastNoticeProps) {
    const isOffline = useAppSelector(selectIsOffline);

    if (isUpdating) {
        return <Notice icon="refresh" title={updatedLabel} message="Getting a newer forecast…" />;
    }
    const reason = isOffline ? "You're offline." : 'A newer one did not load.';
    return (
        <Notice
            icon="clock-alert-outline"
            tone="warning"
            title={updatedLabel}
            message={`This forecast may be out of date. ${reason}`}
        >
            <Button label="Retry" icon="refresh" variant="text" onPress={onRetry} />
        </Notice>
    );
}
