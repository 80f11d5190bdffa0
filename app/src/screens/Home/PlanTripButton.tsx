import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../../components/Button/Button';
import { Button } from '../../components/Button/Button';

export function PlanTripButton({ variant }: Pick<ButtonProps, 'variant'>) {
    const navigation = useNavigation();

    return (
        <Button
            label="Plan a trip"
            icon="plus"
            variant={variant}
            onPress={() =>
                navigation.navigate('Tabs', { screen: 'Mountains', params: { isPicking: true } })
            }
        />
    );
}
