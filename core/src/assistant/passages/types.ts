import type { ContentLink } from '../../content';

/** A part of the bundled content that makes sense when quoted alone. */
export interface Passage {
    link: ContentLink;
    title: string;
    heading: string;
    /** One paragraph or list item per line. */
    text: string;
}
