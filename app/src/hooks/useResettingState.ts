import type { Dispatch, SetStateAction } from 'react';
import { useState } from 'react';

/** State that returns to null when `resetKey` changes, without the cost of a remount. */
export function useResettingState<Value>(
    resetKey: unknown,
): [Value | null, Dispatch<SetStateAction<Value | null>>] {
    const [value, setValue] = useState<Value | null>(null);
    const [previousKey, setPreviousKey] = useState(resetKey);
    if (resetKey !== previousKey) {
        setPreviousKey(resetKey);
        setValue(null);
    }
    return [value, setValue];
}
