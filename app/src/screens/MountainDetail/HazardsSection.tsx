import type { Mountain } from '@puncak/core';
import { formatDate, RAISED_ALERT_LEVEL, VOLCANO_STATUS_URL } from '@puncak/core';
import { BulletList } from '../../components/BulletList/BulletList';
import { Card } from '../../components/Card/Card';
import { LinkButton } from '../../components/LinkButton/LinkButton';
import { Notice } from '../../components/Notice/Notice';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';

export function HazardsSection({ mountain }: { mountain: Mountain }) {
    const alert = mountain.lastKnownAlertLevel;

    return (
        <>
            <SectionHeader title="Hazards" />
            <Card>
                <BulletList items={mountain.hazards} icon="alert-outline" iconColor="warning" />
                {alert && (
                    <Notice
                        icon="volcano-outline"
                        tone={alert.level >= RAISED_ALERT_LEVEL ? 'warning' : 'neutral'}
                        title={`Active volcano, last reported at level ${alert.level} of 4`}
                        message={`That report is from ${formatDate(alert.asOf, 'withYear')}. The level can change within hours.`}
                    >
                        <LinkButton label="Check today’s level" url={VOLCANO_STATUS_URL} />
                    </Notice>
                )}
            </Card>
        </>
    );
}
