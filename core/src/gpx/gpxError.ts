const MAX_FILE_MEGABYTES = 20;
export const MAX_GPX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const MESSAGES = {
    tooLarge: `This file is over ${MAX_FILE_MEGABYTES} MB. Export a single hike and try again.`,
    empty: 'This file is empty. Download or export it again.',
    notGpx: 'This is not a GPX file. Export the track as GPX and try again.',
    truncated: 'This file is cut off before its end. Download or export it again.',
    malformed: 'This GPX file is damaged. Export it again from the app that made it.',
    customEntity:
        'This file defines its own XML entities, which Puncak does not read. Export it again as plain GPX.',
    invalidCoordinate:
        'This file has a missing or impossible coordinate. Export it again from the app that made it.',
    noLine: 'This file has no route or track to follow. Ask for a file that includes the line, not only waypoints.',
    tooShort: 'The track in this file never leaves its starting point, so it has no route.',
};

export type GpxErrorCode = keyof typeof MESSAGES;

/** A file that cannot be imported. `message` and `detail` are written for the hiker. */
export class GpxError extends Error {
    constructor(
        readonly code: GpxErrorCode,
        /** Where in the file the fault is. */
        readonly detail: string | null = null,
    ) {
        super(MESSAGES[code]);
        this.name = 'GpxError';
    }
}
