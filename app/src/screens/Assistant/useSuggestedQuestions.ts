import { getMountain, getSuggestedQuestions } from '@puncak/core';
import { useNow } from '../../hooks/useNow';
import { selectThread } from '../../store/chat/chat.slice';
import { useAppSelector } from '../../store/hooks';
import { selectNextTrip } from '../../store/trips/trips.selectors';

/** Questions about the next trip, or general ones, without those that are already in the thread. */
export function useSuggestedQuestions(): string[] {
    const now = useNow();
    const mountainId = useAppSelector((state) => selectNextTrip(state, now)?.mountainId);
    const thread = useAppSelector(selectThread);

    return getSuggestedQuestions(mountainId && getMountain(mountainId).name).filter(
        (question) => !thread.some(({ text }) => text === question),
    );
}
