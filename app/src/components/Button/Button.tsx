import type { ColorName } from '../../theme';
import { toneColors, useColors } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import type { TouchableProps } from '../Touchable/Touchable';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface ButtonColors {
    foreground: ColorName;
    background?: ColorName;
}

const VARIANT_COLORS = {
    filled: toneColors.action,
    tonal: toneColors.success,
    neutral: { foreground: 'text', background: 'surfaceMuted' },
    destructive: { foreground: 'danger', background: 'surfaceMuted' },
    dangerTonal: toneColors.danger,
    call: { foreground: 'onCall', background: 'call' },
    /** The action colour is just under 4.5:1 on the screen background. */
    text: { foreground: 'success' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { foreground: 'textSecondary', background: 'divider' };

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: IconName;
    trailingIcon?: IconName;
    /** 44 points high instead of 52, for use inside cards. */
    isCompact?: boolean;
}

export function Button({
    label,
    variant = 'filled',
    icon,
    trailingIcon,
    isCompact = false,
    style,
    ...props
}: ButtonProps) {
    const colors = useColors();
    const { foreground, background }: ButtonColors = props.disabled
        ? DISABLED_COLORS
        : VARIANT_COLORS[variant];
    const isText = variant === 'text';

    return (
        <Touchable
            aria-label={label}
            {...props}
            style={[
                styles.button,
                isCompact && styles.compact,
                isText ? styles.text : background && { backgroundColor: colors[background] },
                style,
            ]}
        >
            {icon && <Icon name={icon} color={foreground} />}
            <Text
                variant={isCompact || isText ? 'body' : 'label'}
                weight="bold"
                color={foreground}
                style={styles.label}
            >
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
        </Touchable>
    );
}
