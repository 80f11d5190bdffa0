import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import type { LocationMessage } from './describeLocationResult';
import { OverlayText } from './OverlayText';
import { useStyles } from './style';

interface LocationCardProps {
    message: LocationMessage;
    onOpenSettings: () => void;
    onRetry: () => void;
    onDismiss: () => void;
}

export function LocationCard({ message, onOpenSettings, onRetry, onDismiss }: LocationCardProps) {
    const styles = useStyles();
    const { icon, title, text, action } = message;

    return (
        <View role="alert" style={styles.card}>
            <Icon name={icon} size={22} color={action ? 'warning' : 'action'} />
            <View style={styles.cardBody}>
                <OverlayText weight="bold">{title}</OverlayText>
                <OverlayText variant="secondary" color="textSecondary">
                    {text}
                </OverlayText>
                {action && (
                    <Button
                        label={action === 'settings' ? 'Open Settings' : 'Try again'}
                        variant="text"
                        onPress={action === 'settings' ? onOpenSettings : onRetry}
                        style={styles.cardAction}
                    />
                )}
            </View>
            <IconButton
                icon="close"
                label="Dismiss"
                variant="plain"
                onPress={onDismiss}
                style={styles.cardClose}
            />
        </View>
    );
}
