import type { TimelineEvent, TimelineEventKind } from '@puncak/core';
import { formatMeters, isUnconfirmedNight } from '@puncak/core';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon/Icon';

interface EventStyle {
    /** Null for an ordinary checkpoint, which is drawn as a dot. */
    node: { icon: IconName; tone: Tone } | null;
    /** Precedes the checkpoint's name. */
    text?: string;
}

interface EventNote {
    icon: IconName;
    label: string;
}

const EVENT_STYLES: Record<TimelineEventKind, EventStyle> = {
    start: { node: { icon: 'hiking', tone: 'action' }, text: 'Leave' },
    checkpoint: { node: null },
    top: { node: { icon: 'flag', tone: 'action' } },
    descentStart: { node: { icon: 'arrow-bottom-right', tone: 'success' }, text: 'Start down' },
    night: { node: { icon: 'tent', tone: 'success' }, text: 'Camp at' },
    finish: { node: { icon: 'check-bold', tone: 'action' }, text: 'Back at' },
    sunrise: { node: { icon: 'weather-sunset-up', tone: 'warning' }, text: 'Sunrise' },
    sunset: { node: { icon: 'weather-sunset-down', tone: 'neutral' }, text: 'Sunset' },
    turnaround: { node: { icon: 'arrow-u-left-top', tone: 'danger' }, text: 'Turnaround' },
};

function listNotes(event: TimelineEvent): EventNote[] {
    const notes: EventNote[] = [];
    if (event.checkpoint?.hasWater && event.kind !== 'finish') {
        notes.push({ icon: 'water', label: 'Water' });
    }
    if (event.checkpoint?.kind === 'hazard') {
        notes.push({ icon: 'alert-outline', label: 'Take care' });
    }
    if (isUnconfirmedNight(event)) {
        notes.push({ icon: 'help-circle-outline', label: 'Confirm at basecamp' });
    }
    return notes;
}

function getTrailingText({ kind, checkpoint }: TimelineEvent): string | null {
    if (kind === 'turnaround') {
        return 'At the latest';
    }
    const elevationM = checkpoint?.elevationM ?? null;
    return elevationM === null ? null : formatMeters(elevationM);
}

export function describeEvent(event: TimelineEvent) {
    const { node, text } = EVENT_STYLES[event.kind];
    return {
        node,
        label: [text, event.checkpoint?.name].filter(Boolean).join(' '),
        notes: listNotes(event),
        trailingText: getTrailingText(event),
    };
}
