import { getMountain } from '@puncak/core';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import type { IconName } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { PlanTripButton } from './PlanTripButton';
import { useStyles } from './style';
import { UnreadableDataNotice } from './UnreadableDataNotice';

const STEPS: { label: string; icon: IconName }[] = [
    { label: 'Gear', icon: 'bag-personal-outline' },
    { label: 'Health', icon: 'heart-pulse' },
    { label: 'Ready', icon: 'flag-outline' },
];

export function NoTrips() {
    const styles = useStyles();

    return (
        <ScrollView contentContainerStyle={[styles.content, styles.spaced, styles.growing]}>
            <UnreadableDataNotice />
            <Card isFlush style={[styles.imageCard, styles.growing]}>
                <ContentImage
                    imageUrl={getMountain('prau').imageUrl}
                    style={styles.invitationImage}
                />
                <View style={styles.cardBody}>
                    <View style={styles.invitation}>
                        <Text role="heading" variant="heading">
                            No trips yet
                        </Text>
                        <Text color="textSecondary">
                            Pick a mountain and a date. We’ll help you get ready, one step at a
                            time.
                        </Text>
                    </View>
                    <PlanTripButton />
                </View>
            </Card>
            <SectionHeader title="Three steps to the trailhead" />
            <View style={styles.steps}>
                {STEPS.map(({ label, icon }, index) => (
                    <Card key={label} accessible style={styles.step}>
                        <View style={styles.stepTop}>
                            <IconTile icon={icon} />
                            <Text variant="secondary" weight="bold" color="textSecondary">
                                {index + 1}
                            </Text>
                        </View>
                        <Text variant="label">{label}</Text>
                    </Card>
                ))}
            </View>
        </ScrollView>
    );
}
