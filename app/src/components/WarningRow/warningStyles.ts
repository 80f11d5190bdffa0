import type { WarningKind, WarningSeverity } from '@puncak/core';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon/Icon';

export const SEVERITY_TONES: Record<WarningSeverity, Tone> = {
    danger: 'danger',
    caution: 'warning',
    info: 'neutral',
};

export const WARNING_ICONS: Record<WarningKind, IconName> = {
    pastTurnaround: 'arrow-u-left-top',
    permitExceeded: 'ticket-confirmation-outline',
    longDay: 'timer-sand',
    shortRest: 'sleep',
    earlyArrival: 'weather-night',
    missingGear: 'bag-personal-outline',
    thunderstorm: 'weather-lightning',
    strongWind: 'weather-windy',
    heavyRain: 'weather-pouring',
    freezing: 'snowflake',
    missingForecast: 'weather-cloudy-alert',
    usualClosure: 'calendar-remove-outline',
    unresolvedClosure: 'boom-gate-outline',
    wetSeason: 'weather-rainy',
    accessLimit: 'sign-caution',
    volcanoAlert: 'volcano-outline',
    highNight: 'tent',
    missingCertificate: 'file-document-outline',
    outdatedHealthCheck: 'heart-pulse',
};
