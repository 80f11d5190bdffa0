import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePersistence } from '../../providers/PersistenceProvider';
import { useAppSelector } from '../../store/hooks';
import { selectHasSaveError } from '../../store/persistence/storage.slice';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { useStyles } from './style';

const RETRY_INTERVAL_MS = 5_000;

/** Shows a failed write above `children`, and retries it until it succeeds. */
export function SaveErrorBanner({ children }: { children: ReactNode }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { saveChanges } = usePersistence();
    const hasSaveError = useAppSelector(selectHasSaveError);

    useEffect(() => {
        if (!hasSaveError) {
            return undefined;
        }
        const timer = setInterval(saveChanges, RETRY_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [hasSaveError, saveChanges]);

    return (
        <>
            {hasSaveError && (
                <View role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
                    <Notice
                        icon="content-save-alert-outline"
                        tone="danger"
                        title="Your latest changes are not saved"
                        message="Keep Puncak open and free some space on your phone."
                    >
                        <Button label="Save again" variant="text" onPress={saveChanges} />
                    </Notice>
                </View>
            )}
            <SafeAreaInsetsContext value={hasSaveError ? { ...insets, top: 0 } : insets}>
                {children}
            </SafeAreaInsetsContext>
        </>
    );
}
