import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { TouchableRow } from '../Touchable/TouchableRow';
import { styles } from './style';

interface ListRowProps {
    title: string;
    subtitle?: string;
    titleColor?: ColorName;
    leading?: ReactNode;
    /** Defaults to a chevron when the row has `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
}

export function ListRow({ title, subtitle, titleColor, leading, trailing, onPress }: ListRowProps) {
    const content = (
        <>
            {leading}
            <View style={styles.text}>
                <Text variant="label" color={titleColor}>
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant="secondary" color="textSecondary">
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="textSecondary" />)}
        </>
    );

    return onPress ? (
        <TouchableRow onPress={onPress} style={styles.row}>
            {content}
        </TouchableRow>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}
