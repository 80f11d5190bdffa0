import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { useStyles } from './style';

interface CardProps extends ViewProps {
    /** Without padding or gap, for rows and images that reach the card's edges. */
    isFlush?: boolean;
    /** With the stronger shadow, for a card that overlaps a hero. */
    isRaised?: boolean;
}

export function Card({ isFlush = false, isRaised = false, style, ...props }: CardProps) {
    const styles = useStyles();

    return (
        <View
            {...props}
            style={[
                styles.card,
                isFlush ? styles.flush : styles.padded,
                isRaised && styles.raised,
                style,
            ]}
        />
    );
}
