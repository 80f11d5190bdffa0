import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import type { useLocation } from '../../hooks/useLocation';

type Location = ReturnType<typeof useLocation>;

const FALLBACK_ADVICE = 'Tell rescuers your route and the last post you passed.';

const PROBLEMS = {
    undetermined: {
        title: 'Show your position',
        message: 'Allow location to get coordinates to read out.',
        actionLabel: 'Allow location',
        action: 'requestPosition',
    },
    denied: {
        title: 'Location is not allowed',
        message: FALLBACK_ADVICE,
        actionLabel: 'Open Settings',
        action: 'openSettings',
    },
    services_off: {
        title: 'Location is turned off',
        message: FALLBACK_ADVICE,
        actionLabel: 'Open Settings',
        action: 'openSettings',
    },
    approximate: {
        title: 'Precise location is off',
        message: 'Your position can be kilometres out. Turn on precise location for Puncak.',
        actionLabel: 'Open Settings',
        action: 'openSettings',
    },
    noFix: {
        title: 'No position yet',
        message: `GPS needs a clear view of the sky. ${FALLBACK_ADVICE}`,
        actionLabel: 'Try again',
        action: 'requestPosition',
    },
} as const;

function findProblem({ status, position }: Location) {
    if (status === 'granted') {
        return position ? null : PROBLEMS.noFix;
    }
    return status && PROBLEMS[status];
}

/** Says why there is no precise position, and offers the fix. */
export function LocationNotice({ location }: { location: Location }) {
    if (location.isLocating) {
        return (
            <Notice
                icon="crosshairs-gps"
                title="Finding your position…"
                message="Don’t wait for it to call."
            />
        );
    }
    const problem = findProblem(location);
    if (!problem) {
        return null;
    }
    return (
        <Notice
            icon="map-marker-alert-outline"
            tone="warning"
            title={problem.title}
            message={problem.message}
        >
            <Button
                variant="text"
                label={problem.actionLabel}
                onPress={() => void location[problem.action]()}
            />
        </Notice>
    );
}
