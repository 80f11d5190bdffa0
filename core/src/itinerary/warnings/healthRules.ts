import { countDaysBetween, DAY_MS, getMountainDate } from '../../time';
import type { WarningRule } from './types';

const MAX_HEALTH_CHECK_AGE_DAYS = 7;
const IMMINENT_TRIP_DAYS = 3;

export const checkCertificate: WarningRule = ({ route: { healthCertificate }, trip }) => {
    const isRequired = healthCertificate === 'required' || healthCertificate === 'reported';
    if (!isRequired || trip.health?.hasCertificate) {
        return null;
    }
    return {
        kind: 'missingCertificate',
        severity: 'caution',
        title: 'Health certificate needed',
        detail:
            healthCertificate === 'required'
                ? 'The gate asks for one. A clinic or puskesmas can issue it.'
                : 'Hikers report being asked for one. A clinic or puskesmas can issue it.',
        target: { type: 'topic', topicId: 'permits-and-etiquette' },
    };
};

export const checkHealthCheckAge: WarningRule = ({ trip, mountain, now }) => {
    if (trip.health === null || !trip.isHealthSubmitted) {
        return null;
    }
    const ageDays = (now - Date.parse(trip.health.evaluatedAt)) / DAY_MS;
    const daysUntilTrip = countDaysBetween(getMountainDate(mountain, now), trip.date);
    if (ageDays <= MAX_HEALTH_CHECK_AGE_DAYS || daysUntilTrip > IMMINENT_TRIP_DAYS) {
        return null;
    }
    return {
        kind: 'outdatedHealthCheck',
        severity: 'caution',
        title: `Health check is ${Math.floor(ageDays)} days old`,
        detail: 'Answer it again for how you feel now.',
        target: { type: 'healthCheck' },
    };
};
