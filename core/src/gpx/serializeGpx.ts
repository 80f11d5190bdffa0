import { getMountain, type Checkpoint, type LatLon, type Route } from '../content';
import { getRouteLines } from '../route';

const XML_ESCAPES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
};
/** Control characters and lone surrogates, which XML 1.0 cannot hold even when escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const OVERVIEW_DESCRIPTION = 'Checkpoints only. The trail between them is not a straight line.';

function escapeXml(text: string): string {
    return text
        .replace(NON_XML_CHARACTERS, '')
        .replace(/[&<>"]/g, (character) => XML_ESCAPES[character] ?? character);
}

function formatElement(name: string, value: string | number | null | undefined): string {
    return value === null || value === undefined
        ? ''
        : `<${name}>${escapeXml(String(value))}</${name}>`;
}

function formatPosition([lat, lon]: LatLon): string {
    return `lat="${lat.toFixed(5)}" lon="${lon.toFixed(5)}"`;
}

function formatMetadata({ name, track }: Route): string {
    const description = formatElement('desc', track ? null : OVERVIEW_DESCRIPTION);
    const copyright = track?.credit ? `<copyright author="${escapeXml(track.credit)}"/>` : '';
    return `<metadata>${formatElement('name', name)}${description}${copyright}</metadata>`;
}

function formatWaypoint({ lat, lon, elevationM, name, kind }: Checkpoint): string {
    const children =
        formatElement('ele', elevationM) +
        formatElement('name', name) +
        formatElement('type', kind);
    return `<wpt ${formatPosition([lat, lon])}>${children}</wpt>`;
}

/** Empty for an overview line, which a watch would follow straight across the terrain. */
function formatTrack(route: Route): string[] {
    const { name, track } = route;
    if (!track) {
        return [];
    }
    const segments = getRouteLines(route).flatMap((line, lineIndex) => {
        const startIndex = track.breakIndexes[lineIndex - 1] ?? 0;
        const points = line.map((position, index) => {
            const elevation = formatElement('ele', track.profile[startIndex + index]?.[1]);
            return `<trkpt ${formatPosition(position)}>${elevation}</trkpt>`;
        });
        return ['<trkseg>', ...points, '</trkseg>'];
    });
    return ['<trk>', formatElement('name', name), ...segments, '</trk>'];
}

/** Serializes a route as GPX 1.1. */
export function serializeGpx(route: Route): string {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Puncak" xmlns="http://www.topografix.com/GPX/1/1">',
        formatMetadata(route),
        ...route.checkpoints.map(formatWaypoint),
        ...formatTrack(route),
        '</gpx>',
        '',
    ].join('\n');
}

/** "Prau-Via-Dieng.gpx". Only letters and digits are kept, which every file system accepts. */
export function getGpxFileName({ mountainId, name }: Route): string {
    const words = `${getMountain(mountainId).name} ${name}`.match(/[a-z0-9]+/gi) ?? [];
    return `${words.join('-')}.gpx`;
}
