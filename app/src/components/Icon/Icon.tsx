import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '../../theme';
import { useColors } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
    const colors = useColors();

    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
