import { SaxesParser } from 'saxes';
import { GpxBuilder } from './gpxBuilder';
import { GpxError } from './gpxError';
import type { GpxDocument } from './types';

/** In UTF-16 code units; small enough to keep a phone responsive between chunks. */
const CHUNK_LENGTH = 64 * 1024;
const ROOT_PATH = '/gpx';
const ROOT_END_TAG_PATTERN = /<\/([\w.-]+:)?gpx\s*>/;

/** One node per distinct element path, so that a path is built once and not for every point. */
interface PathNode {
    /** Without namespace prefixes, such as "/gpx/trk/name". */
    path: string;
    parent: PathNode | null;
    children: Map<string, PathNode>;
}

function addChildNode(parent: PathNode, qualifiedName: string): PathNode {
    const localName = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const child: PathNode = { path: `${parent.path}/${localName}`, parent, children: new Map() };
    parent.children.set(qualifiedName, child);
    return child;
}

function diagnoseSyntaxError(xml: string, lineNumber: number | null): GpxError {
    if (!ROOT_END_TAG_PATTERN.test(xml)) {
        return new GpxError('truncated');
    }
    return new GpxError('malformed', lineNumber === null ? null : `Line ${lineNumber} is invalid.`);
}

/**
 * Parses one chunk per iteration and yields the parsed fraction (0–1), so that a caller can show
 * progress. Returns the document, or throws a `GpxError`.
 */
export function* parseGpxInChunks(fileText: string): Generator<number, GpxDocument, void> {
    // XML forbids white space before its declaration. This also removes a byte order mark.
    const xml = fileText.trimStart();
    if (xml === '') {
        throw new GpxError('empty');
    }

    // Namespace checks stay off, because apps use extension prefixes that they never declare.
    const parser = new SaxesParser({ xmlns: false });
    const builder = new GpxBuilder(() => parser.line);
    let node: PathNode = { path: '', parent: null, children: new Map() };
    let text = '';
    let hasRoot = false;
    let isAtEnd = false;

    const appendText = (value: string) => {
        text += value;
    };
    parser.on('text', appendText);
    parser.on('cdata', appendText);
    parser.on('opentag', ({ name, attributes }) => {
        node = node.children.get(name) ?? addChildNode(node, name);
        text = '';
        if (!hasRoot && node.path !== ROOT_PATH) {
            throw new GpxError('notGpx');
        }
        hasRoot = true;
        builder.openElement(node.path, attributes);
    });
    parser.on('closetag', () => {
        builder.closeElement(node.path, text);
        node = node.parent ?? node;
    });
    parser.on('doctype', (doctype) => {
        if (doctype.includes('<!ENTITY')) {
            throw new GpxError('customEntity');
        }
    });
    parser.on('error', () => {
        if (!hasRoot && !xml.includes('<gpx')) {
            throw new GpxError('notGpx');
        }
        throw diagnoseSyntaxError(xml, isAtEnd ? null : parser.line);
    });

    for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
        yield offset / xml.length;
        parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    }
    isAtEnd = true;
    parser.close();
    return builder.buildDocument();
}

/** Parses GPX 1.0 or 1.1. Throws a `GpxError` for any other text. */
export function parseGpx(xml: string): GpxDocument {
    const chunks = parseGpxInChunks(xml);
    let step = chunks.next();
    while (!step.done) {
        step = chunks.next();
    }
    return step.value;
}
