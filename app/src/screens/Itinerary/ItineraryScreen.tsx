export function ItineraryScreen() {
    return null;
}
