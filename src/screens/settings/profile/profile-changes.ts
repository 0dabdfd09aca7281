import type { z } from 'zod';

import type { Units, User, UserPatch } from '@/api/types';
import { convertFromFeetAndInches, convertToFeetAndInches } from '@/helpers/units';
import type { profileSchema } from '@/helpers/validation';

export type ProfileValues = z.output<typeof profileSchema>;

/** Retyping the displayed feet and inches is no change, although they are rounded. */
function isHeightUnchanged(heightCm: number, storedHeightCm: number, inputUnits: Units): boolean {
    const { feet, inches } = convertToFeetAndInches(storedHeightCm);
    return (
        heightCm === storedHeightCm ||
        (inputUnits === 'imperial' && heightCm === convertFromFeetAndInches(feet, inches))
    );
}

/** Returns only the fields that differ from user. heightUnits are those of the height input. */
export function getProfileChanges(
    user: User,
    { name, sex, birthDate, height: heightCm }: ProfileValues,
    heightUnits: Units,
): UserPatch {
    return {
        ...(name !== user.name && { name }),
        ...(sex !== user.sex && { sex }),
        ...(birthDate !== user.birthDate && { birthDate }),
        ...(!isHeightUnchanged(heightCm, user.heightCm, heightUnits) && { heightCm }),
    };
}

export function requiresRecomputation(changes: UserPatch): boolean {
    return 'sex' in changes || 'birthDate' in changes || 'heightCm' in changes;
}
