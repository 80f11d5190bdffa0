import { formatClockTime, formatDate, formatDuration } from './formatTime';

it('does not wrap a duration at 24 hours', () => {
    expect(formatDuration(1500)).toBe('25:00');
});

it('carries 59.6 minutes into the hour', () => {
    expect(formatDuration(119.6)).toBe('2:00');
});

it('formats a clock time at the given UTC offset', () => {
    expect(formatClockTime(Date.parse('2027-07-09T22:30Z'), 480)).toBe('06:30');
});

it('formats a calendar date with its weekday', () => {
    expect(formatDate('2027-07-10', 'long')).toBe('Saturday, 10 July');
});
