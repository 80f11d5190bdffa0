import type { ImageProps } from 'expo-image';
import { Image } from 'expo-image';
import { imageSources } from './imageSources';

interface ContentImageProps extends Omit<ImageProps, 'source'> {
    /** The `imageUrl` of a bundled mountain, topic or gear item. */
    imageUrl: string;
}

/** Decorative: the text beside an illustration names its subject. */
export function ContentImage({ imageUrl, ...props }: ContentImageProps) {
    return (
        <Image aria-hidden alt="" draggable={false} source={imageSources[imageUrl]} {...props} />
    );
}
