import { useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { darkColors, lightColors } from './colors';

export function useColors(): Colors {
    return useTheme().dark ? darkColors : lightColors;
}

/** Returns a hook for the current theme's styles. `buildStyles` runs once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: Colors) => Styles,
): () => Styles {
    const stylesByColors = new Map<Colors, Styles>();

    function getStyles(colors: Colors): Styles {
        const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
        stylesByColors.set(colors, styles);
        return styles;
    }

    return function useStyles() {
        return getStyles(useColors());
    };
}
