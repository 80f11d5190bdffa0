import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '../IconButton/BackButton';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface ScreenHeaderProps {
    title: string;
    /** One 44-point control. */
    action?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps) {
    const styles = useStyles();

    return (
        <View style={styles.header}>
            <BackButton />
            <Text
                role="heading"
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.centeredTitle}
            >
                {title}
            </Text>
            <View style={styles.headerAction}>{action}</View>
        </View>
    );
}
