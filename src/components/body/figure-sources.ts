import type { Sex } from '@/api/types';
import femaleClothing from '@assets/figures/female-clothing.webp';
import femaleSide from '@assets/figures/female-side.webp';
import femaleThreeQuarter from '@assets/figures/female-three-quarter.webp';
import femaleFront from '@assets/figures/female.webp';
import maleClothing from '@assets/figures/male-clothing.webp';
import maleSide from '@assets/figures/male-side.webp';
import maleThreeQuarter from '@assets/figures/male-three-quarter.webp';
import maleFront from '@assets/figures/male.webp';

const FIGURE_SOURCES = {
    front: { female: femaleFront, male: maleFront },
    side: { female: femaleSide, male: maleSide },
    threeQuarter: { female: femaleThreeQuarter, male: maleThreeQuarter },
    clothing: { female: femaleClothing, male: maleClothing },
};

export type FigureView = keyof typeof FIGURE_SOURCES;

/** sex is undefined when there is no profile. */
export function getFigureSource(view: FigureView, sex: Sex = 'female'): number {
    return FIGURE_SOURCES[view][sex];
}
