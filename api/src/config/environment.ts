import * as v from 'valibot';

export type Environment = Record<string, string | undefined>;

export function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
    const message = `must be an integer from ${minimum} to ${maximum}`;
    return v.pipe(
        v.string(),
        v.digits(message),
        v.transform(Number),
        v.minValue(minimum, message),
        v.maxValue(maximum, message),
    );
}

/** Throws an error that names every invalid variable, but no value, since one may be a key. */
export function parseEnvironment<Entries extends v.ObjectEntries>(
    entries: Entries,
    environment: Environment,
) {
    const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value?.trim());
    const result = v.safeParse(
        v.object(entries, 'is required'),
        Object.fromEntries(nonEmptyVariables),
        { abortPipeEarly: true },
    );
    if (!result.success) {
        const faults = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
        throw new Error(`Invalid configuration: ${faults.join('; ')}`);
    }
    return result.output;
}
