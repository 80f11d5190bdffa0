export function AddRouteButton(_props: { mountainId: string }) {
    return null;
}
