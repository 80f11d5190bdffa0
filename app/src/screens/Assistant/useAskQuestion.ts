import { Keyboard } from 'react-native';
import { askQuestion } from '../../store/chat/chat.thunks';
import { useAppDispatch } from '../../store/hooks';

export function useAskQuestion(): (text: string) => void {
    const dispatch = useAppDispatch();

    return (text) => {
        // On a small phone, the keyboard leaves no room for a reply or the rescue card.
        Keyboard.dismiss();
        void dispatch(askQuestion(text));
    };
}
