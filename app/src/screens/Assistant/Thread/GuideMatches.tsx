import { MAX_LINK_COUNT, SEARCH_AND_RESCUE_NUMBER, searchContent } from '@puncak/core';
import { CallButton } from '../../../components/Button/CallButton';
import { Card } from '../../../components/Card/Card';
import { Text } from '../../../components/Text/Text';
import { LinkChips } from './LinkChips';
import { useStyles } from './style';

/** Takes the place of a reply, and offers rescue in case an emergency went undetected. */
export function GuideMatches({ questionText }: { questionText: string }) {
    const styles = useStyles();
    const links = searchContent(questionText).slice(0, MAX_LINK_COUNT);

    return (
        <Card style={styles.reply}>
            <Text>
                {links.length > 0
                    ? 'These pages on your phone may help:'
                    : 'No page on your phone matches this. The Learn tab works without a signal.'}
            </Text>
            <LinkChips links={links} />
            <CallButton
                isCompact
                variant="dangerTonal"
                label={`In danger? Call ${SEARCH_AND_RESCUE_NUMBER}`}
                phoneNumber={SEARCH_AND_RESCUE_NUMBER}
            />
        </Card>
    );
}
