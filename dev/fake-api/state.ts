import { isReadyScan } from '@/api/scan-state';
import type {
    AuthSession,
    FailureReason,
    SampleProfile,
    Scan,
    ScanFileName,
    SupportMessage,
} from '@/api/types';
import { sortScans } from '@/queries/scan-list';

import { addMetrics, type ScanOverrides } from './factories';
import { ResponseError, type FakeAccount } from './types';

interface FakeSession {
    account: FakeAccount;
    /** The highest generation of which a token has been used. Older tokens are retired. */
    usedGeneration: number;
    /** The X-Client-Id of the latest refresh. */
    clientId?: string;
    editSequenceNumber: number;
}

interface Token {
    kind: 'access' | 'refresh';
    session: FakeSession;
    generation: number;
}

/** The fake server's data, and the operations with which a test changes it. */
export class FakeState {
    readonly accounts = new Set<FakeAccount>();
    readonly samples = new Map<string, { profile: SampleProfile; scans: Scan[] }>();
    readonly files = new Map<string, string | Uint8Array>();
    readonly supportMessages: SupportMessage[] = [];
    readonly sessions = new Set<FakeSession>();
    private readonly tokens = new Map<string, Token>();
    private tokenCount = 0;

    addAccount(fields: Omit<FakeAccount, 'scans'>, scans: Scan[] = []): FakeAccount {
        const account = {
            ...fields,
            user: { ...fields.user },
            scans: new Map(scans.map((scan) => [scan.id, { ...scan, userId: fields.user.id }])),
        };
        this.accounts.add(account);
        this.updateBaseline(account);
        return account;
    }

    /** Adds or replaces a sample, and returns its profile with the ids of scans. */
    addSample(sample: SampleProfile, scans: Scan[]): SampleProfile {
        const scanIds = sortScans(scans)
            .reverse()
            .map((scan) => scan.id);
        const profile = { ...sample, scanIds, baselineScanId: scanIds[0] ?? '' };
        const sampleScans = scans.map((scan) => ({ ...scan, scannerId: null, isSample: true }));
        this.samples.set(profile.id, { profile, scans: sampleScans });
        return profile;
    }

    /** Sets the content that the file routes return for name, for every scan. */
    setFile(name: ScanFileName, content: string | Uint8Array): void {
        this.files.set(name, content);
    }

    getScan(scanId: string): Scan | undefined {
        return this.findOwner(scanId)?.scans.get(scanId);
    }

    updateScan(scanId: string, changes: Partial<Scan>): Scan {
        return this.replaceScan(scanId, (scan) => ({ ...scan, ...changes }));
    }

    /** Makes the scan ready, or recomputes a ready one. */
    completeScan(scanId: string, overrides: ScanOverrides = {}): Scan {
        return this.replaceScan(scanId, (scan) => addMetrics(scan, overrides));
    }

    failScan(scanId: string, failureReason: FailureReason): Scan {
        const changes = { failureReason, capturePhase: null, phaseElapsedMs: null };
        return this.updateScan(scanId, { state: 'failed', ...changes });
    }

    /** Gives an account whose baseline is absent its oldest ready scan as the baseline. */
    updateBaseline({ user, scans }: FakeAccount): void {
        if (user.baselineScanId === null || !scans.has(user.baselineScanId)) {
            user.baselineScanId = sortScans(scans.values()).findLast(isReadyScan)?.id ?? null;
        }
    }

    createSession(account: FakeAccount): AuthSession {
        const session = { account, usedGeneration: 0, editSequenceNumber: 0 };
        this.sessions.add(session);
        return this.issueTokens(session, 0);
    }

    issueTokens(session: FakeSession, generation: number): AuthSession {
        this.tokenCount += 1;
        const accessToken = `access-${this.tokenCount}`;
        const refreshToken = `refresh-${this.tokenCount}`;
        this.tokens.set(accessToken, { kind: 'access', session, generation });
        this.tokens.set(refreshToken, { kind: 'refresh', session, generation });
        return { accessToken, refreshToken, user: session.account.user };
    }

    /** As on the server, a retired refresh token from another client ends its session. */
    verifyToken(value: string, kind: Token['kind'], clientId?: string): Token {
        const token = this.tokens.get(value);
        if (token?.kind !== kind || !this.sessions.has(token.session)) {
            throw new ResponseError(401, 'unauthorized');
        }
        const { session, generation } = token;
        if (generation > session.usedGeneration) {
            session.usedGeneration = generation;
        } else if (generation < session.usedGeneration && kind === 'refresh') {
            if (!clientId || clientId !== session.clientId) {
                this.sessions.delete(session);
            }
            throw new ResponseError(401, 'unauthorized');
        }
        return token;
    }

    recordEditSequenceNumber(accessToken: string, sequenceNumber: number): void {
        const { session } = this.verifyToken(accessToken, 'access');
        if (sequenceNumber < session.editSequenceNumber) {
            throw new ResponseError(409, 'stale_edit');
        }
        session.editSequenceNumber = sequenceNumber;
    }

    getAccount(accessToken: string): FakeAccount {
        return this.verifyToken(accessToken, 'access').session.account;
    }

    expireAccessTokens(): void {
        for (const [value, token] of this.tokens) {
            if (token.kind === 'access') {
                this.tokens.delete(value);
            }
        }
    }

    revokeSessions(): void {
        this.sessions.clear();
    }

    private findOwner(scanId: string): FakeAccount | undefined {
        return [...this.accounts].find((account) => account.scans.has(scanId));
    }

    private replaceScan(scanId: string, getNewScan: (scan: Scan) => Scan): Scan {
        const account = this.findOwner(scanId);
        const scan = this.getScan(scanId);
        if (!account || !scan) {
            throw new Error(`no account has a scan with scanId ${scanId}`);
        }
        const newScan = getNewScan(scan);
        account.scans.set(scanId, newScan);
        this.updateBaseline(account);
        return newScan;
    }
}
