/** Maps the id of each gear item that the trip needs to a short reason. */
export function useNeededGear(_tripId: string): Record<string, string> {
    return {};
}
