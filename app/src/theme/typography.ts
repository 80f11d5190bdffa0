import type { TextStyle } from 'react-native';

export const fontFamilies = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
};

const { regular, medium, bold } = fontFamilies;

export const typography = {
    countdown: { fontFamily: bold, fontSize: 52, lineHeight: 56 },
    title: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
    heading: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    label: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    overline: {
        fontFamily: bold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
    article: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
    body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
    secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
