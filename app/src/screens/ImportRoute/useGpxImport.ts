import type { GpxDocument, RouteDraft } from '@puncak/core';
import { createRouteDraft, GpxError } from '@puncak/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { readGpxFile } from './readGpxFile';

const UNREADABLE_MESSAGE =
    'The file could not be opened as text. Check that it is a GPX file and is saved on this phone.';

type ImportState =
    | { status: 'idle' }
    | { status: 'reading'; fileName: string; percent: number }
    | { status: 'failed'; fileName: string | null; message: string; detail: string | null }
    | { status: 'ready'; fileName: string; document: GpxDocument; draft: RouteDraft };

function createReadyState(
    document: GpxDocument,
    fileName: string,
    mountainId: string,
): ImportState {
    const draft = createRouteDraft(document, { mountainId, fileName });
    return { status: 'ready', fileName, document, draft };
}

function createFailedState(error: unknown, fileName: string | null): ImportState {
    const { message, detail } =
        error instanceof GpxError ? error : { message: UNREADABLE_MESSAGE, detail: null };
    return { status: 'failed', fileName, message, detail };
}

/** Opens the file picker on mount, and turns the chosen file into a route draft. */
export function useGpxImport(mountainId: string) {
    const { gpxFile } = useServices();
    const [state, setState] = useState<ImportState>({ status: 'idle' });
    const pendingImport = useRef<AbortController | null>(null);

    const chooseFile = useCallback(async () => {
        // The system picker rejects a second request while it is open.
        if (pendingImport.current) {
            return;
        }
        pendingImport.current = new AbortController();
        const { signal } = pendingImport.current;
        let fileName: string | null = null;
        try {
            const file = await gpxFile.pickFile();
            if (!file) {
                return;
            }
            fileName = file.name;
            const onProgress = (fraction: number) =>
                setState({
                    status: 'reading',
                    fileName: file.name,
                    percent: Math.floor(fraction * 100),
                });
            const document = await readGpxFile(file, { signal, onProgress });
            if (document) {
                setState(createReadyState(document, file.name, mountainId));
            }
        } catch (error) {
            setState(createFailedState(error, fileName));
        } finally {
            pendingImport.current = null;
        }
    }, [gpxFile, mountainId]);

    useEffect(() => {
        void chooseFile();
        return () => pendingImport.current?.abort();
    }, [chooseFile]);

    function changeMountain(nextMountainId: string) {
        if (state.status === 'ready') {
            setState(createReadyState(state.document, state.fileName, nextMountainId));
        }
    }

    return { state, chooseFile, changeMountain };
}
