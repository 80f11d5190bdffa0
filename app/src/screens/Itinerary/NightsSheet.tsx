import type { ItineraryWaypoint } from '@puncak/core';
import {
    formatDuration,
    formatMeters,
    formatTripLength,
    isAboveSleepLimit,
    isCamp,
    listOvernightOptions,
    toggleNight,
} from '@puncak/core';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Sheet } from '../../components/Modal/Sheet';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { CheckboxRow } from './CheckboxRow';
import { styles } from './style';
import type { ScheduleEditorProps } from './types';

const STAGES: { stage: ItineraryWaypoint['stage']; title: string }[] = [
    { stage: 'ascent', title: 'On the way up' },
    { stage: 'top', title: 'At the top' },
    { stage: 'descent', title: 'On the way down' },
];

function describeSite({ checkpoint }: ItineraryWaypoint): string {
    const facts = [
        checkpoint.elevationM !== null && formatMeters(checkpoint.elevationM),
        isCamp(checkpoint) ? 'Camp' : 'Confirm at basecamp',
        checkpoint.hasWater && 'Water',
        isAboveSleepLimit(checkpoint) && 'Altitude risk',
    ];
    return facts.filter(Boolean).join(' · ');
}

interface NightsSheetProps extends ScheduleEditorProps {
    isVisible: boolean;
    onClose: () => void;
}

export function NightsSheet({ itinerary, onChange, isVisible, onClose }: NightsSheetProps) {
    const options = listOvernightOptions(itinerary.waypoints);
    const longestDayMinutes = Math.max(...itinerary.days.map((day) => day.walkingMinutes));
    const groups = STAGES.map(({ stage, title }) => ({
        title,
        sites: options.filter((option) => option.stage === stage),
    })).filter(({ sites }) => sites.length > 0);

    return (
        <Sheet
            title="Overnight stops"
            subtitle={`${formatTripLength(itinerary)} · Longest day ${formatDuration(longestDayMinutes)}`}
            isVisible={isVisible}
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            {groups.length === 0 && (
                <EmptyState
                    icon="tent"
                    title="No stops on this route"
                    message="It has no checkpoints to sleep at. Ask at the basecamp where you may camp."
                />
            )}
            {groups.map(({ title, sites }) => (
                <View key={title}>
                    <SectionHeader title={title} variant="overline" />
                    <View style={styles.siteList}>
                        {sites.map((site) => (
                            <CheckboxRow
                                key={site.index}
                                title={site.checkpoint.name}
                                subtitle={describeSite(site)}
                                isChecked={itinerary.nights.includes(site)}
                                onPress={() => onChange(toggleNight(itinerary, site.index))}
                            />
                        ))}
                    </View>
                </View>
            ))}
        </Sheet>
    );
}
