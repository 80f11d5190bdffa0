import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Notice } from '../../components/Notice/Notice';
import { useStyles } from './style';

interface ImportFailureProps {
    /** Null when the picker itself failed. */
    fileName: string | null;
    message: string;
    detail: string | null;
}

export function ImportFailure({ fileName, message, detail }: ImportFailureProps) {
    const styles = useStyles();

    return (
        <Card role="alert" style={styles.failure}>
            <EmptyState
                icon="file-alert-outline"
                tone="danger"
                title="No route was added"
                message={message}
            />
            {fileName !== null && (
                <Notice
                    icon="file-outline"
                    title={fileName}
                    message={detail ?? 'The file was not changed.'}
                />
            )}
        </Card>
    );
}
