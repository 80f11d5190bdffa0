import type { Trip, TripWarning, WarningTarget } from '@puncak/core';
import { isForecastWarning } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { WarningRow } from '../../../components/WarningRow/WarningRow';
import { WeatherAttribution } from '../../../components/WeatherAttribution/WeatherAttribution';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useServices } from '../../../providers/ServicesProvider';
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
    const { device } = useServices();
    const [failedUrl, setFailedUrl] = useState<string | null>(null);

    function openTarget(target: WarningTarget) {
        switch (target.type) {
            case 'editPlan':
                return onEditPlan();
            case 'mountain':
                return openContent({ type: 'mountain', id: trip.mountainId });
            case 'topic':
                return openContent({ type: 'topic', id: target.topicId });
            case 'website':
                return device.openUrl(target.url).catch(() => setFailedUrl(target.url));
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
                {failedUrl !== null && (
                    <Text role="alert" selectable variant="secondary" color="danger">
                        {`The link did not open. Visit ${failedUrl}`}
                    </Text>
                )}
            </View>
            {warnings.some(isForecastWarning) && <WeatherAttribution />}
        </>
    );
}
