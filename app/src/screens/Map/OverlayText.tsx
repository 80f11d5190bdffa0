import type { TextProps } from '../../components/Text/Text';
import { Text } from '../../components/Text/Text';
import { MAX_OVERLAY_FONT_SCALE } from './style';

/** Text that floats over the map. */
export function OverlayText(props: TextProps) {
    return <Text maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}
