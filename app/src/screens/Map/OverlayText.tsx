import type { TextProps } from '../../components/Text/Text';
import { Text } from '../../components/Text/Text';

/** Larger text over the map would leave no room for the route. */
const MAX_OVERLAY_FONT_SCALE = 1.3;

/** Text that floats over the map. */
export function OverlayText(props: TextProps) {
    return <Text maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}
