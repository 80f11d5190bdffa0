import type { Route } from '@puncak/core';
import { groupRoutesByMountain } from '@puncak/core';
import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Text } from '../../../components/Text/Text';
import { SearchField } from '../../../components/TextField/SearchField';
import { useAppSelector } from '../../../store/hooks';
import { selectRoutes } from '../../../store/routes.selectors';
import { RouteList } from './RouteList';
import { useStyles } from './style';

const FADE_IN = FadeIn.duration(160);

interface RouteMenuProps {
    selectedRoute: Route;
    top: number;
    onSelect: (routeId: string) => void;
    onClose: () => void;
}

export function RouteMenu({ selectedRoute, top, onSelect, onClose }: RouteMenuProps) {
    const styles = useStyles();
    const routes = useAppSelector(selectRoutes);
    const [query, setQuery] = useState('');
    const groups = useMemo(() => groupRoutesByMountain(routes, query), [routes, query]);

    return (
        <Modal
            aria-label="Routes"
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
        >
            <Pressable
                role="button"
                aria-label="Close the route list"
                onPress={onClose}
                style={StyleSheet.absoluteFill}
            />
            <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: top }]}>
                <Animated.View entering={FADE_IN} style={styles.menu}>
                    <View style={styles.search}>
                        <SearchField
                            placeholder="Mountain or route"
                            value={query}
                            onChangeText={setQuery}
                            isMuted
                        />
                    </View>
                    {groups.length > 0 ? (
                        // The key returns the list to its first match when the query changes.
                        <RouteList
                            key={query}
                            groups={groups}
                            selectedRouteId={selectedRoute.id}
                            initialMountainId={query === '' ? selectedRoute.mountainId : null}
                            onSelect={onSelect}
                        />
                    ) : (
                        <Text color="textSecondary" style={styles.empty}>
                            No route matches. Check the spelling, or try the mountain’s name.
                        </Text>
                    )}
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    );
}
