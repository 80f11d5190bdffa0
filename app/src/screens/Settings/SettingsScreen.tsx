import Constants from 'expo-constants';
import { Card } from '../../components/Card/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { CreditsSection } from './CreditsSection';
import { DataSection } from './DataSection';
import { LocationSection } from './LocationSection';

export function SettingsScreen() {
    return (
        <Screen header={<ScreenHeader title="Settings" />}>
            <SectionHeader title="Location" variant="overline" />
            <LocationSection />
            <SectionHeader title="Your data" variant="overline" />
            <DataSection />
            <SectionHeader title="Disclaimer" variant="overline" />
            <Card>
                <Text>
                    Puncak helps you prepare. It is not medical advice, a permit or a navigation
                    device, and “Ready” does not mean that a climb is safe.
                </Text>
                <Text>
                    Routes, times, closures and alert levels come from past reports and have not
                    been checked in the field. Confirm them at the basecamp, and follow the rangers’
                    instructions.
                </Text>
            </Card>
            <SectionHeader title="Credits" variant="overline" />
            <CreditsSection />
            <Text variant="secondary" color="textSecondary">
                {`Puncak ${Constants.expoConfig?.version ?? ''}`}
            </Text>
        </Screen>
    );
}
