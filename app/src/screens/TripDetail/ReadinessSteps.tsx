import type { Readiness } from '@puncak/core';
import { formatCount, MIN_ESSENTIAL_COUNT } from '@puncak/core';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { NextStepButton } from '../../components/Readiness/NextStepButton';
import { Text } from '../../components/Text/Text';
import { Step } from './Step';
import { useStyles } from './style';

function describeGearStep({ gearPassed, essentialCount }: Readiness): string {
    if (gearPassed) {
        return 'Gear passed';
    }
    const qualifier = essentialCount === 0 ? 'essential' : 'more essential';
    return `Tick ${formatCount(MIN_ESSENTIAL_COUNT - essentialCount, qualifier)} to pass`;
}

function describeHealthStep({ gearPassed, healthResult }: Readiness): string {
    if (!gearPassed) {
        return 'Unlocks when your gear passes';
    }
    return healthResult === 'none' ? 'Seven quick questions' : 'Not passed';
}

export function ReadinessSteps({ tripId, readiness }: { tripId: string; readiness: Readiness }) {
    const styles = useStyles();
    const { gearPassed, essentialCount } = readiness;

    return (
        <Card style={styles.steps}>
            <Step
                number={1}
                title="Gear Check"
                description={describeGearStep(readiness)}
                status={gearPassed ? 'passed' : 'active'}
                trailing={
                    <Text variant="label" color="action">
                        {`${essentialCount}/${MIN_ESSENTIAL_COUNT}`}
                    </Text>
                }
            >
                <ProgressSegments filledCount={essentialCount} segmentCount={MIN_ESSENTIAL_COUNT} />
                <NextStepButton tripId={tripId} readiness={readiness} />
            </Step>
            <Step
                number={2}
                title="Health Check"
                description={describeHealthStep(readiness)}
                status={gearPassed ? 'active' : 'locked'}
                trailing={!gearPassed && <Icon name="lock" color="textSecondary" />}
            >
                <NextStepButton tripId={tripId} readiness={readiness} />
            </Step>
            <Step
                isLast
                number={3}
                title={readiness.healthResult === 'not_recommended' ? 'Not ready' : 'Ready'}
                description="Unlocks when both checks pass"
                status="locked"
                trailing={<Icon name="flag-outline" color="textSecondary" />}
            />
        </Card>
    );
}
