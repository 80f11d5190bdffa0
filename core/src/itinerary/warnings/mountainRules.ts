import { isInSeason, RAISED_ALERT_LEVEL, VOLCANO_STATUS_URL } from '../../content';
import { formatMeters } from '../../text';
import { formatDate, formatMonth, getMonth, getMountainDate } from '../../time';
import { isAboveSleepLimit, MAX_SLEEP_ELEVATION_M } from '../overnightSites';
import type { WarningContext, WarningRule } from './types';

function listTripMonths({ mountain, itinerary }: WarningContext): number[] {
    return [itinerary.startTimestamp, itinerary.endTimestamp].map((timestamp) =>
        getMonth(getMountainDate(mountain, timestamp)),
    );
}

/** A usual closure replaces the wet-season warning, because both ask for another date. */
export const checkSeason: WarningRule = (context) => {
    const { name, season, usualClosureMonths } = context.mountain;
    const months = listTripMonths(context);
    const closedMonth = months.find((month) => usualClosureMonths.includes(month));
    if (closedMonth !== undefined) {
        return {
            kind: 'usualClosure',
            severity: 'danger',
            title: `Usually closed in ${formatMonth(closedMonth)}`,
            detail: `Confirm that ${name} is open before you travel, or change the date.`,
            target: { type: 'editPlan' },
        };
    }
    const wetMonth = months.find((month) => !isInSeason(context.mountain, month));
    if (wetMonth === undefined) {
        return null;
    }
    return {
        kind: 'wetSeason',
        severity: 'caution',
        title: `${formatMonth(wetMonth)} is in the wet season`,
        detail: `Expect storms and slippery trails. ${formatMonth(season.fromMonth)} to ${formatMonth(season.toMonth)} is drier.`,
        target: { type: 'topic', topicId: 'weather-and-lightning' },
    };
};

export const checkUnresolvedClosure: WarningRule = ({ mountain: { unresolvedClosure }, route }) => {
    // An imported line can follow any trail, so every closure on its mountain applies.
    const isImported = route.difficulty === null;
    if (!unresolvedClosure || !(isImported || unresolvedClosure.routeIds.includes(route.id))) {
        return null;
    }
    return {
        kind: 'unresolvedClosure',
        severity: 'caution',
        title: 'Confirm that the route is open',
        detail: unresolvedClosure.report,
        target: { type: 'mountain' },
    };
};

export const checkAccessLimit: WarningRule = ({ route, itinerary }) => {
    if (route.reportedAccessLimit === null) {
        return null;
    }
    const { isAccessConfirmed } = itinerary.schedule;
    return {
        kind: 'accessLimit',
        severity: isAccessConfirmed ? 'danger' : 'caution',
        title: `Reported closed beyond ${route.reportedAccessLimit}`,
        detail: isAccessConfirmed
            ? 'Your plan goes further. Ask again at the gate, and turn back if it is closed.'
            : 'Your plan turns around there.',
        target: { type: 'itinerary' },
    };
};

export const checkVolcanoAlert: WarningRule = ({ mountain: { lastKnownAlertLevel: alert } }) => {
    if (alert === null || alert.level < RAISED_ALERT_LEVEL) {
        return null;
    }
    return {
        kind: 'volcanoAlert',
        severity: alert.level > RAISED_ALERT_LEVEL ? 'danger' : 'caution',
        title: `Volcano alert level ${alert.level} of 4`,
        detail: `Reported on ${formatDate(alert.asOf, 'withYear')}. Check today’s level and exclusion zone on MAGMA Indonesia.`,
        target: { type: 'website', url: VOLCANO_STATUS_URL },
    };
};

export const checkHighNight: WarningRule = ({ itinerary }) => {
    const night = itinerary.nights.find(({ checkpoint }) => isAboveSleepLimit(checkpoint));
    if (!night) {
        return null;
    }
    return {
        kind: 'highNight',
        severity: 'caution',
        title: `A night above ${formatMeters(MAX_SLEEP_ELEVATION_M)}`,
        detail: `Sleeping at ${night.checkpoint.name} raises the risk of altitude sickness.`,
        target: { type: 'topic', topicId: 'altitude-sickness' },
    };
};
