import { useNavigation } from '@react-navigation/native';
import type { IconButtonVariant } from './IconButton';
import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: IconButtonVariant }) {
    const navigation = useNavigation();

    return (
        <IconButton
            icon="arrow-left"
            label="Back"
            variant={variant}
            onPress={() => navigation.goBack()}
        />
    );
}
