/** An edit inserts, deletes or replaces one letter, or transposes two adjacent letters. */
export function isWithinEditDistance(left: string, right: string, maxEdits: number): boolean {
    if (left === right) {
        return true;
    }
    if (maxEdits === 0 || Math.abs(left.length - right.length) > maxEdits) {
        return false;
    }
    let index = 0;
    while (left[index] === right[index]) {
        index += 1;
    }
    const matchesAfterSkip = (leftCount: number, rightCount: number) =>
        isWithinEditDistance(
            left.slice(index + leftCount),
            right.slice(index + rightCount),
            maxEdits - 1,
        );
    const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
    return (
        matchesAfterSkip(1, 1) ||
        matchesAfterSkip(1, 0) ||
        matchesAfterSkip(0, 1) ||
        (isTransposed && matchesAfterSkip(2, 2))
    );
}
