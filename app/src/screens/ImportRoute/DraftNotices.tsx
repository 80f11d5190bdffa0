import type { ImportNotice, RouteDraft } from '@puncak/core';
import type { ComponentProps } from 'react';
import { Notice } from '../../components/Notice/Notice';

const NOTICES: Record<ImportNotice, ComponentProps<typeof Notice>> = {
    cut: {
        icon: 'content-cut',
        tone: 'success',
        title: 'Cut at the turning point',
        message: 'The recording goes there and back, so the route keeps only one direction.',
    },
    reversed: {
        icon: 'swap-vertical',
        tone: 'success',
        title: 'Reversed',
        message: 'The recording goes downhill. The route now starts at the bottom.',
    },
    gaps: {
        icon: 'vector-line',
        tone: 'warning',
        title: 'The recording has gaps',
        message: 'They are not drawn or counted, so the real climb may take longer.',
    },
    traverse: {
        icon: 'image-filter-hdr',
        tone: 'warning',
        title: 'Continues past its highest point',
        message: 'Distance and time cover the whole line, including the way down.',
    },
    long: {
        icon: 'map-marker-distance',
        tone: 'warning',
        title: 'Unusually long for one climb',
        message:
            'The file may include a drive or several hikes. Check the line before you save it.',
    },
};

export function DraftNotices({ draft: { notices, route } }: { draft: RouteDraft }) {
    return (
        <>
            {notices.map((notice) => (
                <Notice key={notice} {...NOTICES[notice]} />
            ))}
            {route.note !== null && (
                <Notice icon="boom-gate-outline" tone="warning" message={route.note} />
            )}
        </>
    );
}
