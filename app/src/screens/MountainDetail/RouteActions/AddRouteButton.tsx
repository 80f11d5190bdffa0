import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card/ListCard';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';

export function AddRouteButton({ mountainId }: { mountainId: string }) {
    const navigation = useNavigation();

    return (
        <ListCard>
            <ListRow
                title="Add route from GPX"
                subtitle="An exact track from a guide, park or friend"
                leading={<IconTile icon="map-marker-path" />}
                onPress={() => navigation.navigate('ImportRoute', { mountainId })}
            />
        </ListCard>
    );
}
