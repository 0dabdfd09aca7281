import type { ReadyScan, Units } from '@/api/types';
import { i18n } from '@/locale';

import { isRecentDate } from './dates';
import { getStoredValue, getUnitKind, type MetricKey } from './metrics';
import { roundHalfUp } from './numbers';
import { convertToDisplayValue, getFractionDigits } from './units';

const MINUS_SIGN = '−';

const DATE_STYLES = {
    weekday: { weekday: 'short', day: 'numeric', month: 'short' },
    short: { day: 'numeric', month: 'short' },
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    month: { month: 'short' },
    shortMonthAndYear: { month: 'short', year: 'numeric' },
    monthAndYear: { month: 'long', year: 'numeric' },
    year: { year: 'numeric' },
    time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Converts and formats values for one system of units and one region. */
export interface Formatter {
    /** Returns the metric in the user's units, rounded as displayed. */
    getValue(scan: ReadyScan, metric: MetricKey): number;
    /** Returns the difference of the two displayed values, so that every table row adds up. */
    getDelta(fromScan: ReadyScan, toScan: ReadyScan, metric: MetricKey): number;
    /** Returns the unit symbol, which is empty for a ratio. */
    getUnit(metric: MetricKey): string;
    getDeltaUnit(metric: MetricKey): string;
    formatValue(value: number, metric: MetricKey): string;
    formatValueWithUnit(value: number, metric: MetricKey): string;
    formatScanValue(scan: ReadyScan, metric: MetricKey): string;
    formatDelta(delta: number, metric: MetricKey): string;
    formatDeltaWithUnit(delta: number, metric: MetricKey): string;
    /** Formats a weight that belongs to no ready scan, with its unit. */
    formatWeight(weightKg: number): string;
    /** Formats a YYYY-MM-DD date, which reads the same in every time zone. */
    formatDate(date: string, style: DateStyle): string;
    /** Formats the day and month, and adds the year unless the date is recent. */
    formatShortDate(date: string): string;
    /** Formats the day and month, with the weekday if the date is recent and the year if not. */
    formatScanDate(date: string): string;
    /** Formats an HH:MM time. The server converts time zones, since a phone may not know one. */
    formatTime(time: string): string;
}

/** Caches by argument: an Intl formatter takes far longer to construct than to use. */
function memoizeFactory<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
    const values = new Map<Key, Value>();
    return (key) => {
        const value = values.get(key) ?? createValue(key);
        values.set(key, value);
        return value;
    };
}

export function createFormatter(units: Units, languageTag: string): Formatter {
    const getNumberFormat = memoizeFactory(
        (fractionDigits: number) =>
            new Intl.NumberFormat(languageTag, {
                minimumFractionDigits: fractionDigits,
                maximumFractionDigits: fractionDigits,
            }),
    );
    const getDateFormat = memoizeFactory(
        (style: DateStyle) =>
            new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    );

    function getValue(scan: ReadyScan, metric: MetricKey): number {
        return convertToDisplayValue(getStoredValue(scan, metric), getUnitKind(metric), units);
    }

    function getDelta(fromScan: ReadyScan, toScan: ReadyScan, metric: MetricKey): number {
        const delta = getValue(toScan, metric) - getValue(fromScan, metric);
        return roundHalfUp(delta, getFractionDigits(getUnitKind(metric)));
    }

    function getUnit(metric: MetricKey): string {
        return i18n.t(`metrics:units.${units}.${getUnitKind(metric)}`);
    }

    function getDeltaUnit(metric: MetricKey): string {
        return getUnitKind(metric) === 'percent'
            ? i18n.t('metrics:units.percentagePoints')
            : getUnit(metric);
    }

    function formatValue(value: number, metric: MetricKey): string {
        return getNumberFormat(getFractionDigits(getUnitKind(metric))).format(value);
    }

    function formatValueWithUnit(value: number, metric: MetricKey): string {
        return `${formatValue(value, metric)} ${getUnit(metric)}`.trimEnd();
    }

    function formatScanValue(scan: ReadyScan, metric: MetricKey): string {
        return formatValue(getValue(scan, metric), metric);
    }

    function formatDelta(delta: number, metric: MetricKey): string {
        const roundedDelta = roundHalfUp(delta, getFractionDigits(getUnitKind(metric)));
        const magnitude = formatValue(Math.abs(roundedDelta), metric);
        if (roundedDelta === 0) {
            return magnitude;
        }
        return `${roundedDelta > 0 ? '+' : MINUS_SIGN}${magnitude}`;
    }

    function formatDeltaWithUnit(delta: number, metric: MetricKey): string {
        return `${formatDelta(delta, metric)} ${getDeltaUnit(metric)}`.trimEnd();
    }

    function formatWeight(weightKg: number): string {
        return formatValueWithUnit(convertToDisplayValue(weightKg, 'mass', units), 'weight');
    }

    function formatDate(date: string, style: DateStyle): string {
        return getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
    }

    function formatShortDate(date: string): string {
        return formatDate(date, isRecentDate(date) ? 'short' : 'medium');
    }

    function formatScanDate(date: string): string {
        return formatDate(date, isRecentDate(date) ? 'weekday' : 'medium');
    }

    function formatTime(time: string): string {
        return getDateFormat('time').format(new Date(`2000-01-01T${time}:00Z`));
    }

    return {
        getValue,
        getDelta,
        getUnit,
        getDeltaUnit,
        formatValue,
        formatValueWithUnit,
        formatScanValue,
        formatDelta,
        formatDeltaWithUnit,
        formatWeight,
        formatDate,
        formatShortDate,
        formatScanDate,
        formatTime,
    };
}
