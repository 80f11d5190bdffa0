import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface TabHeaderProps {
    title: string;
    overline?: string;
    leading?: ReactNode;
    actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, overline, leading, actions }: TabHeaderProps) {
    const styles = useStyles();

    return (
        <View style={styles.header}>
            {leading}
            <View style={styles.tabTitle}>
                {overline !== undefined && (
                    <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
                        {overline}
                    </Text>
                )}
                <Text role="heading" variant="title">
                    {title}
                </Text>
            </View>
            {actions}
        </View>
    );
}
