import type { ContentLink } from '@puncak/core';
import { StackActions, useNavigation } from '@react-navigation/native';

const SCREENS = {
    topic: { name: 'Topic', idParam: 'topicId' },
    mountain: { name: 'MountainDetail', idParam: 'mountainId' },
    gear: { name: 'GearDetail', idParam: 'itemId' },
};

/** Returns a function that pushes the screen of a bundled topic, mountain or gear item. */
export function useOpenContent(): (link: ContentLink) => void {
    const navigation = useNavigation();

    return ({ type, id }) => {
        const { name, idParam } = SCREENS[type];
        // The first tap of a double tap has already moved the focus to the new screen.
        if (navigation.isFocused()) {
            navigation.dispatch(StackActions.push(name, { [idParam]: id }));
        }
    };
}
