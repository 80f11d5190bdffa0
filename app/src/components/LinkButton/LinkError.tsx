import type { TextProps } from '../Text/Text';
import { Text } from '../Text/Text';

/** Shows the address of a link that did not open, so that it can be copied. */
export function LinkError({ url, style }: { url: string } & Pick<TextProps, 'style'>) {
    return (
        <Text role="alert" selectable variant="secondary" color="danger" style={style}>
            {`The link did not open. Visit ${url}`}
        </Text>
    );
}
