const SPACE_STEP = 4;

const fonts = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
};

const sharedTokens = {
    space: (stepCount: number): number => stepCount * SPACE_STEP,
    radius: { control: 12, field: 16, smallCard: 24, card: 32, pill: 999 },
    size: { touchTarget: 44, button: 56 },
    // Android ignores fontWeight for a font loaded at run time, so each weight is a family.
    fonts,
    typography: {
        timer: { fontFamily: fonts.extrabold, fontSize: 80, lineHeight: 88, letterSpacing: -2 },
        hero: { fontFamily: fonts.extrabold, fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
        display: { fontFamily: fonts.extrabold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
        title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
        heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
        subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
        label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
        body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
        captionStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
        caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
        footnoteStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
        footnote: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
    },
};

const darkColors = {
    screen: '#0a0a0a',
    card: '#171717',
    control: '#262626',
    border: '#404040',
    tabBar: '#101010',
    glow: '#262626',
    backdrop: '#000000a6',
    text: '#ffffff',
    secondaryText: '#a3a3a3',
    primary: '#ffffff',
    onPrimary: '#0a0a0a',
    accent: '#a3e635',
    accentControl: '#84cc16',
    accentText: '#a3e635',
    onAccent: '#0a0a0a',
    warning: '#fbbf24',
    warningSurface: '#451a03',
    warningText: '#fde68a',
    danger: '#f87171',
    dangerSurface: '#450a0a',
    dangerText: '#fca5a5',
    clay: '#d4d4d4',
    changeDecrease: '#2b9fff',
    changeNone: '#f5f5f5',
    changeIncrease: '#ffb224',
    notCompared: '#8a8a8a',
};

// Uppercase, so that no value equals a dark one. Unistyles applies a theme to native views
// without a render, and React later skips a color that equals the one it last rendered.
const lightColors: typeof darkColors = {
    ...darkColors,
    screen: '#F5F5F5',
    card: '#FFFFFF',
    control: '#E5E5E5',
    border: '#D4D4D4',
    tabBar: '#FFFFFF',
    glow: '#DCDCDC',
    text: '#0A0A0A',
    secondaryText: '#525252',
    primary: '#0A0A0A',
    onPrimary: '#FFFFFF',
    accentText: '#4D7C0F',
    warningSurface: '#FEF3C7',
    warningText: '#78350F',
    dangerSurface: '#FEE2E2',
    dangerText: '#B91C1C',
};

export const themes = {
    dark: { ...sharedTokens, colors: darkColors },
    light: { ...sharedTokens, colors: lightColors },
};

export type ColorName = keyof typeof darkColors;
export type TextVariant = keyof typeof sharedTokens.typography;
