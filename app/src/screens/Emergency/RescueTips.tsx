import { ListCard } from '../../components/Card/ListCard';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';

export function RescueTips() {
    return (
        <ListCard>
            <ListRow
                title="What to say"
                subtitle="Where you are, what happened, how many of you, their condition and your number."
                leading={<IconTile icon="account-voice" tone="warning" />}
            />
            <ListRow
                title="No signal?"
                subtitle="Give six whistle blasts or flashes, wait a minute, and repeat until help reaches you."
                leading={<IconTile icon="whistle-outline" tone="warning" />}
            />
        </ListCard>
    );
}
