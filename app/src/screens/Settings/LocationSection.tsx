import { Badge } from '../../components/Badge/Badge';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import type { LocationStatus } from '../../services/location.service';
import type { Tone } from '../../theme';

const STATUS_TEXTS: Record<LocationStatus, { label: string; tone: Tone; text: string }> = {
    undetermined: {
        label: 'Not asked yet',
        tone: 'neutral',
        text: 'Allow location to see where you are on the map and on the emergency card.',
    },
    granted: {
        label: 'Allowed',
        tone: 'success',
        text: 'Used only while the map or the emergency card is open. Puncak never stores it.',
    },
    approximate: {
        label: 'Approximate',
        tone: 'warning',
        text: 'Your position can be kilometres off. Turn on precise location before you hike.',
    },
    denied: {
        label: 'Not allowed',
        tone: 'warning',
        text: 'Routes still work, but the map and the emergency card can’t show where you are.',
    },
    services_off: {
        label: 'Turned off',
        tone: 'warning',
        text: 'Location is turned off on this phone, so Puncak can’t show where you are.',
    },
};

export function LocationSection() {
    const { status, requestPermission, openSettings } = useLocationStatus();
    if (status === null) {
        return null;
    }
    const { label, tone, text } = STATUS_TEXTS[status];
    const canRequest = status === 'undetermined';

    return (
        <Card>
            <SectionHeader
                title="Permission"
                trailing={<Badge label={label} tone={tone} icon="map-marker" />}
            />
            <Text color="textSecondary">{text}</Text>
            <Button
                label={canRequest ? 'Allow location' : 'Open Settings'}
                variant="tonal"
                isCompact
                onPress={canRequest ? requestPermission : openSettings}
            />
        </Card>
    );
}
