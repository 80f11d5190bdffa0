import { SosButton } from '../../components/IconButton/SosButton';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { TabHeader } from '../../components/Screen/TabHeader';
import { selectHasMessages } from '../../store/chat/chat.slice';
import { useAppSelector } from '../../store/hooks';
import { ClearChatButton } from './ClearChatButton';
import { Composer } from './Composer/Composer';
import { SuggestionChips } from './Composer/SuggestionChips';
import { Thread } from './Thread/Thread';
import { Welcome } from './Welcome';

export function AssistantScreen() {
    const hasMessages = useAppSelector(selectHasMessages);

    return (
        <ScreenFrame>
            <TabHeader
                title="Assistant"
                actions={
                    <>
                        <ClearChatButton />
                        <SosButton />
                    </>
                }
            />
            {hasMessages ? <Thread /> : <Welcome />}
            <Composer suggestions={hasMessages && <SuggestionChips />} />
        </ScreenFrame>
    );
}
