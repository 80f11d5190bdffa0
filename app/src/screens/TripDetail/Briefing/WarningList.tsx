import type { Trip, TripWarning, WarningTarget } from '@puncak/core';
import { isForecastWarning } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { LinkError } from '../../../components/LinkButton/LinkError';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { WarningRow } from '../../../components/WarningRow/WarningRow';
import { WeatherAttribution } from '../../../components/WeatherAttribution/WeatherAttribution';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { styles } from './style';

const TRIP_SCREENS = {
    gearCheck: 'GearCheck',
    healthCheck: 'HealthCheck',
    itinerary: 'Itinerary',
} as const;

interface WarningListProps {
    trip: Trip;
    warnings: TripWarning[];
    onEditPlan: () => void;
}

export function WarningList({ trip, warnings, onEditPlan }: WarningListProps) {
    const navigation = useNavigation();
    const openContent = useOpenContent();
    const { openUrl, failedUrl } = useOpenUrl();

    function openTarget(target: WarningTarget) {
        switch (target.type) {
            case 'editPlan':
                return onEditPlan();
            case 'mountain':
                return openContent({ type: 'mountain', id: trip.mountainId });
            case 'topic':
                return openContent({ type: 'topic', id: target.topicId });
            case 'website':
                return openUrl(target.url);
            default:
                return navigation.navigate(TRIP_SCREENS[target.type], { tripId: trip.id });
        }
    }

    return (
        <>
            <SectionHeader title="Before you go" />
            <View style={styles.warnings}>
                {warnings.map((warning) => (
                    <WarningRow
                        key={warning.kind}
                        warning={warning}
                        detail={warning.detail}
                        trailingIcon={warning.target.type === 'website' ? 'open-in-new' : undefined}
                        onPress={() => openTarget(warning.target)}
                    />
                ))}
                {failedUrl !== null && <LinkError url={failedUrl} />}
            </View>
            {warnings.some(isForecastWarning) && <WeatherAttribution />}
        </>
    );
}
