import { Card } from '../../components/Card/Card';
import { ListCard } from '../../components/Card/ListCard';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';

export function ImportIntroduction() {
    return (
        <>
            <Card isFlush>
                <EmptyState
                    icon="map-marker-path"
                    title="Follow the exact trail"
                    message="Add a GPX track from a guide, park or friend, then plan with it like any other trail."
                />
            </Card>
            <ListCard>
                <ListRow
                    title="Save the file first"
                    subtitle="From a chat or email, save it to Files or Downloads."
                    leading={<IconTile icon="tray-arrow-down" />}
                />
                <ListRow
                    title="Works offline"
                    subtitle="The route is stored only on this phone."
                    leading={<IconTile icon="wifi-off" />}
                />
            </ListCard>
        </>
    );
}
