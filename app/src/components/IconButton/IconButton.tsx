import type { ColorName } from '../../theme';
import { toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import type { TouchableProps } from '../Touchable/Touchable';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface IconButtonColors {
    foreground: ColorName;
    background?: ColorName;
}

const VARIANT_COLORS = {
    surface: { foreground: 'text', background: 'surface' },
    muted: { foreground: 'text', background: 'surfaceMuted' },
    primary: toneColors.primary,
    action: toneColors.action,
    plain: { foreground: 'textSecondary' },
} satisfies Record<string, IconButtonColors>;

export type IconButtonVariant = keyof typeof VARIANT_COLORS;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** The accessible name. */
    label: string;
    variant?: IconButtonVariant;
}

export function IconButton({ icon, label, variant = 'surface', style, ...props }: IconButtonProps) {
    const colors = useColors();
    const { foreground, background }: IconButtonColors = VARIANT_COLORS[variant];
    const backgroundName = background && props.disabled ? 'divider' : background;

    return (
        <Touchable
            aria-label={label}
            {...props}
            style={[
                styles.button,
                backgroundName && { backgroundColor: colors[backgroundName] },
                style,
            ]}
        >
            <Icon name={icon} size={22} color={props.disabled ? 'outline' : foreground} />
        </Touchable>
    );
}
