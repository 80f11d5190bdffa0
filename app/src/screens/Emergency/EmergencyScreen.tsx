import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../components/Badge/Badge';
import { IconButton } from '../../components/IconButton/IconButton';
import { LightStatusBar } from '../../components/Screen/LightStatusBar';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CallCard } from './CallCard';
import { ContactCard } from './ContactCard';
import { FirstStepsList } from './FirstStepsList';
import { PositionCard } from './PositionCard';
import { RescueTips } from './RescueTips';
import { useStyles } from './style';
import { usePlannedRoute } from './usePlannedRoute';

export function EmergencyScreen({ navigation, route }: StackScreenProps<'Emergency'>) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const plan = usePlannedRoute(route.params);

    const header = (
        <View style={[styles.header, { marginTop: -top, paddingTop: top + spacing.sm }]}>
            <LightStatusBar />
            <IconButton
                icon="close"
                label="Close emergency card"
                onPress={() => navigation.goBack()}
            />
            <Badge tone="danger" icon="wifi-off" label="Opens offline" />
        </View>
    );

    return (
        <Screen header={header}>
            <View style={styles.hero}>
                <Text role="heading" variant="title" color="onCall">
                    Emergency card
                </Text>
                <Text color="onCall">Call, then read out your position.</Text>
            </View>
            <CallCard />
            <PositionCard plan={plan} />
            <ContactCard />
            <RescueTips />
            <SectionHeader title="First steps" />
            <FirstStepsList />
            <Text variant="secondary" color="textSecondary">
                General guidance, not medical advice. Follow what rescuers tell you.
            </Text>
        </Screen>
    );
}
