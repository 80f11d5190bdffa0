/** Defers `createValue` to the first call, so that no index is built at import time. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
    let value: Value | undefined;
    return () => (value ??= createValue());
}
