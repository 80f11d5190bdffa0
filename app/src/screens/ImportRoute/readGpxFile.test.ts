import { MAX_GPX_FILE_BYTES } from '@puncak/core';
import { buildGpx, buildRecording } from '../../../../core/src/gpx/test/gpxFixtures';
import { readGpxFile } from './readGpxFile';

const FOUR_CHUNK_TEXT = buildGpx([buildRecording(3300)]);

function buildPickedFile(sizeBytes = FOUR_CHUNK_TEXT.length) {
    const readText = jest.fn().mockResolvedValue(FOUR_CHUNK_TEXT);
    return { name: 'track.gpx', sizeBytes, readText, deleteCopy: jest.fn() };
}

function readFile(file, onProgress = () => {}, signal = new AbortController().signal) {
    return readGpxFile(file, { signal, onProgress });
}

beforeEach(() => jest.useRealTimers());

describe('readGpxFile', () => {
    it('reports progress for each chunk', async () => {
        const fractions = [];
        await readFile(buildPickedFile(), (fraction) => fractions.push(fraction.toFixed(1)));

        expect([...new Set(fractions)]).toEqual(['0.0', '0.3', '0.6', '0.9', '1.0']);
    });

    it('stops parsing when the signal aborts', async () => {
        const controller = new AbortController();
        const abortAfterFirstChunk = (fraction) => fraction > 0 && controller.abort();

        expect(
            await readFile(buildPickedFile(), abortAfterFirstChunk, controller.signal),
        ).toBeNull();
    });

    it('refuses a file over 20 MB without reading it', async () => {
        const file = buildPickedFile(MAX_GPX_FILE_BYTES + 1);

        await expect(readFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
        expect(file.readText).not.toHaveBeenCalled();
    });

    it.each([
        ['an accepted', 1000],
        ['a refused', MAX_GPX_FILE_BYTES + 1],
    ])('deletes the copy of %s file', async (_, sizeBytes) => {
        const file = buildPickedFile(sizeBytes);
        await Promise.allSettled([readFile(file)]);

        expect(file.deleteCopy).toHaveBeenCalledTimes(1);
    });
});
