export const SETUP_STEPS = ['unbox', 'place', 'power', 'pair', 'wifi'] as const;
export const TUTORIAL_STEPS = ['pose', 'clothing', 'lighting', 'process'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];
export type GuideStep = SetupStep | (typeof TUTORIAL_STEPS)[number];
