import { TextInput, View } from 'react-native';
import { useColors } from '../../theme';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './style';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
    /** Also the accessible name. */
    placeholder: string;
    value: string;
    onChangeText: (value: string) => void;
    /** For a field on a card instead of the screen background. */
    isMuted?: boolean;
}

export function SearchField({ placeholder, value, onChangeText, isMuted }: SearchFieldProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={[styles.search, isMuted && styles.muted]}>
            <Icon name="magnify" size={24} color="textSecondary" />
            <TextInput
                aria-label={placeholder}
                placeholder={placeholder}
                placeholderTextColor={colors.textSecondary}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={MAX_QUERY_LENGTH}
                maxFontSizeMultiplier={2}
                style={styles.searchInput}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    variant="plain"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
