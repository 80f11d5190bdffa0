import type { TextInputProps } from 'react-native';
import { TextInput, View } from 'react-native';
import { useColors } from '../../theme';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface TextFieldProps extends TextInputProps {
    label: string;
    error?: string | null;
}

export function TextField({ label, error, style, ...props }: TextFieldProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={styles.field}>
            <Text variant="overline" color="textSecondary">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.textSecondary}
                maxFontSizeMultiplier={2}
                {...props}
                style={[
                    styles.input,
                    props.multiline && styles.multiline,
                    Boolean(error) && styles.invalid,
                    style,
                ]}
            />
            {error ? (
                <Text role="alert" variant="secondary" color="danger">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}
