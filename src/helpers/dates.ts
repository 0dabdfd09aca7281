import dayjs, { type ConfigType } from 'dayjs';

/** Returns the calendar date of instant in the phone's time zone, as YYYY-MM-DD. */
export function formatIsoDate(instant: ConfigType): string {
    return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the phone's current calendar date as YYYY-MM-DD. */
export function getCurrentDate(): string {
    return formatIsoDate(Date.now());
}

/** Returns the completed years between two YYYY-MM-DD dates. */
export function getAgeYears(birthDate: string, currentDate: string): number {
    const yearCount = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
    const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
    return isBeforeBirthday ? yearCount - 1 : yearCount;
}

/** Returns true if a YYYY-MM-DD date is recent enough to be unambiguous without its year. */
export function isRecentDate(date: string): boolean {
    return dayjs().diff(date, 'month') < 11;
}

/** Returns the current instant if localDate is today, and otherwise noon of localDate. */
export function getCaptureInstant(localDate: string): string {
    const noon = dayjs(localDate).hour(12);
    return (noon.isSame(dayjs(), 'day') ? dayjs() : noon).toISOString();
}
