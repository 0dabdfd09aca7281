import type { components } from './schema';

type Schemas = components['schemas'];

export type AccountDeletion = Schemas['AccountDeletion'];
export type AuthSession = Schemas['Session'];
export type CapturePhase = Schemas['CapturePhase'];
export type CaptureRequest = Schemas['CaptureRequest'];
export type ErrorBody = Schemas['ApiError'];
export type ErrorCode = Schemas['ErrorCode'];
export type FailureReason = Schemas['FailureReason'];
export type LogInRequest = Schemas['LogInRequest'];
export type PairingRequest = Schemas['PairingRequest'];
export type PasswordChange = Schemas['PasswordChange'];
export type PasswordResetConfirmation = Schemas['PasswordResetConfirmation'];
export type PasswordResetRequest = Schemas['PasswordResetRequest'];
export type SampleProfile = Schemas['SampleProfile'];
export type Scan = Schemas['Scan'];
export type ScanFileName = Schemas['OutputFile'];
export type Scanner = Schemas['Scanner'];
export type ScanPage = Schemas['ScanPage'];
export type ScanPatch = Schemas['ScanPatch'];
export type ScanRevision = Schemas['ScanRevision'];
export type Sex = Schemas['Sex'];
export type SignUpRequest = Schemas['SignUpRequest'];
export type Site = Schemas['Site'];
export type SupportMessage = Schemas['SupportMessage'];
export type Tag = Schemas['Tag'];
export type Units = Schemas['Units'];
export type User = Schemas['User'];
export type UserPatch = Schemas['UserPatch'];

/** A scan of a list. Lists do not follow note edits, so only useScan has the note. */
export type ListedScan = Omit<Scan, 'note'>;

export interface ReadyScan extends ListedScan {
    state: 'ready';
    weightKg: number;
    bodyFatPct: number;
    leanMassKg: number;
    fatMassKg: number;
    waistToHip: number;
    waistToHeight: number;
}
