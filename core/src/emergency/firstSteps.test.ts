import { findTopic } from '../content';
import { FIRST_STEPS } from './firstSteps';

it.each(Object.values(FIRST_STEPS))('links $title to a bundled article', ({ topicId }) => {
    expect(findTopic(topicId)?.id).toBe(topicId);
});
