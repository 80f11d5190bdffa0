import gearJson from '../../content/gear.json';
import mountainsJson from '../../content/mountains.json';
import routesJson from '../../content/routes.json';
import topicsJson from '../../content/topics.json';
import type { ContentLink, GearItem, Mountain, Route, Topic } from './types';

// The content tests check these files against schemas, so they are not validated at launch.
export const mountains = mountainsJson as Mountain[];
export const routes = routesJson as unknown as Route[];
export const gearItems = gearJson as GearItem[];
export const topics = topicsJson as Topic[];

export function findMountain(mountainId: string): Mountain | undefined {
    return mountains.find(({ id }) => id === mountainId);
}

export function getMountain(mountainId: string): Mountain {
    const mountain = findMountain(mountainId);
    if (!mountain) {
        throw new Error(`mountainId "${mountainId}" is not in the bundled mountains`);
    }
    return mountain;
}

export function findGearItem(itemId: string): GearItem | undefined {
    return gearItems.find(({ id }) => id === itemId);
}

export function getGearItem(itemId: string): GearItem {
    const item = findGearItem(itemId);
    if (!item) {
        throw new Error(`itemId "${itemId}" is not in the bundled gear`);
    }
    return item;
}

export function findTopic(topicId: string): Topic | undefined {
    return topics.find(({ id }) => id === topicId);
}

export function getTopic(topicId: string): Topic {
    const topic = findTopic(topicId);
    if (!topic) {
        throw new Error(`topicId "${topicId}" is not in the bundled topics`);
    }
    return topic;
}

export function getTopicsRelatedToGear(itemId: string): Topic[] {
    return topics.filter(({ relatedGearIds }) => relatedGearIds.includes(itemId));
}

export function isBundledLink(link: { type: string; id: string }): link is ContentLink {
    switch (link.type) {
        case 'topic':
            return findTopic(link.id) !== undefined;
        case 'mountain':
            return findMountain(link.id) !== undefined;
        case 'gear':
            return findGearItem(link.id) !== undefined;
        default:
            return false;
    }
}
