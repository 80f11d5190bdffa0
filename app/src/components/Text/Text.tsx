import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import { useColorStyles, variantStyles, weightStyles } from './style';

/** Display sizes are already large; doubling them would break single words across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    countdown: 1.2,
    title: 1.3,
    heading: 1.5,
};

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    weight?: keyof typeof weightStyles;
}

export function Text({ variant = 'body', color = 'text', weight, style, ...props }: TextProps) {
    const colorStyles = useColorStyles();

    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
            {...props}
            style={[
                variantStyles[variant],
                colorStyles[color],
                weight && weightStyles[weight],
                style,
            ]}
        />
    );
}
