export function GearCheckScreen() {
    return null;
}
