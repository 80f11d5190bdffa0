import createIconSet from '@expo/vector-icons/createIconSet';
import type { ColorName } from '../../theme';
import { useColors } from '../../theme';
import glyphs from './glyphs.json';

export type IconName = keyof typeof glyphs;

// The ready-made MaterialCommunityIcons set would add the names of 7,000 unused icons to the bundle.
const MaterialIcon = createIconSet(
    glyphs,
    'material-design-icons',
    require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
);

export const iconFont = MaterialIcon.font;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
    const colors = useColors();

    return <MaterialIcon aria-hidden name={name} size={size} color={colors[color]} />;
}
