import type { TextStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { createStyleHook, fontFamilies, typography } from '../../theme';

export const variantStyles = StyleSheet.create(typography);

export const weightStyles = StyleSheet.create({
    regular: { fontFamily: fontFamilies.regular },
    medium: { fontFamily: fontFamilies.medium },
    bold: { fontFamily: fontFamilies.bold },
});

export const useColorStyles = createStyleHook((colors) => {
    const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
    return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
});
