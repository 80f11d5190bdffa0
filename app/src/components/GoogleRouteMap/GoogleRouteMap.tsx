export function GoogleRouteMap() {
    return null;
}
