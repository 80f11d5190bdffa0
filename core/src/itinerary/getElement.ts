/** Like `Array.prototype.at`, for an index that must exist. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
    const element = elements.at(index);
    if (element === undefined) {
        throw new RangeError(`index ${index} is outside an array of length ${elements.length}`);
    }
    return element;
}
