import type { Theme } from '@react-navigation/native';
import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { Colors } from './colors';
import { darkColors, lightColors } from './colors';

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
    return {
        ...baseTheme,
        colors: {
            primary: colors.action,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.divider,
            notification: colors.accent,
        },
    };
}

export const lightTheme = createNavigationTheme(DefaultTheme, lightColors);
export const darkTheme = createNavigationTheme(DarkTheme, darkColors);
