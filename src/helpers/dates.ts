import dayjs from 'dayjs';

/** Returns the phone's current calendar date as YYYY-MM-DD. */
export function getCurrentDate(): string {
    return dayjs().format('YYYY-MM-DD');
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
