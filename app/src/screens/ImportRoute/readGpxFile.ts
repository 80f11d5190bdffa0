import type { GpxDocument } from '@puncak/core';
import { GpxError, MAX_GPX_FILE_BYTES, parseGpxInChunks } from '@puncak/core';
import type { PickedFile } from '../../services/gpxFile.service';

interface ReadOptions {
    signal: AbortSignal;
    /** Receives the parsed fraction, from 0 to 1. */
    onProgress: (fraction: number) => void;
}

async function readText(file: PickedFile): Promise<string> {
    try {
        if (file.sizeBytes > MAX_GPX_FILE_BYTES) {
            throw new GpxError('tooLarge');
        }
        return await file.readText();
    } finally {
        file.deleteCopy();
    }
}

function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Parses `file` without blocking rendering or touches. Resolves to null once `signal` aborts. */
export async function readGpxFile(
    file: PickedFile,
    { signal, onProgress }: ReadOptions,
): Promise<GpxDocument | null> {
    onProgress(0);
    const chunks = parseGpxInChunks(await readText(file));
    while (!signal.aborted) {
        const step = chunks.next();
        onProgress(step.done ? 1 : step.value);
        await yieldToEventLoop();
        if (step.done) {
            return step.value;
        }
    }
    return null;
}
