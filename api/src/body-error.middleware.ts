import type { NextFunction, Request, Response } from 'express';

/** Fits 10 messages of 500 characters even when each is a 12-byte escaped surrogate pair. */
export const MAX_BODY_BYTES = 64 * 1024;

/** Replaces the body parser's errors, which quote the body and would otherwise be logged. */
export function handleBodyError(
    error: { status?: number },
    _request: Request,
    response: Response,
    // Express recognises an error handler by its four parameters.
    _next: NextFunction,
): void {
    const statusCode = error.status ?? 400;
    const message = `body must be UTF-8 JSON of at most ${MAX_BODY_BYTES} bytes`;
    response.status(statusCode).json({ statusCode, message });
}
