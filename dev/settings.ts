export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:5050';
export const SIMULATOR_URL = process.env.EXPO_PUBLIC_SIMULATOR_URL ?? 'http://localhost:5051';
export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@example.com';
