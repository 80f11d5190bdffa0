export const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * Runs `sendRequest` with a signal that aborts after `timeoutMs`. On iOS, axios's own `timeout`
 * sets an idle interval rather than a deadline.
 */
export async function runWithDeadline<T>(
    timeoutMs: number,
    sendRequest: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        return await sendRequest(controller.signal);
    } finally {
        clearTimeout(timer);
    }
}
