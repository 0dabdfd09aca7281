import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';

import { AccountClient } from '@/api/account-client';
import { ApiError } from '@/api/errors';
import { createBearerHeaders, createHttpClient, type HttpClientOptions } from '@/api/http-client';
import type { AuthSession, SampleProfile } from '@/api/types';
import { CachePersister } from '@/queries/cache-persister';
import { queryKeys } from '@/queries/keys';
import { getAccountScansOptions, getScannerOptions } from '@/queries/options';
import { createQueryClient, refetchAfterOutage } from '@/queries/query-client';
import type { Services } from '@/services/services';
import type { DeviceStorage, TokenStore } from '@/services/storage';
import { createPreferencesStore, type Preferences } from '@/stores/preferences';
import { RecordStore } from '@/stores/record-store';
import { Connectivity } from '@/sync/connectivity';
import { FileStore } from '@/sync/file-store';

import { Account } from './account';

const SESSION_KEY = 'session';
const CLIENT_ID_KEY = 'clientId';

interface SessionRecord {
    userId: string | null;
    sample: SampleProfile | null;
    hasAccountData: boolean;
}

export interface SessionState {
    account: Account | null;
    /** The sample profile that screens show in place of the account. */
    sample: SampleProfile | null;
    /** True from the start of a log-in until its data is erased, so a launch can resume erasing. */
    hasAccountData: boolean;
    isSetupPending: boolean;
    isSessionExpired: boolean;
}

const INITIAL_STATE = {
    account: null,
    sample: null,
    isSetupPending: false,
    isSessionExpired: false,
};

/** The app's state for one launch. Construction restores it from storage without the network. */
export class Session {
    readonly store: StoreApi<SessionState>;
    readonly preferences: StoreApi<Preferences>;
    readonly queryClient = createQueryClient();
    readonly records: RecordStore;
    readonly fileStore: FileStore;
    readonly connectivity: Connectivity;
    /** For routes that need no account. */
    readonly publicHttp: AxiosInstance;
    private readonly httpOptions: HttpClientOptions;
    private readonly tokenStore: TokenStore;
    private readonly cachePersister: CachePersister;
    private pendingErasure: Promise<void> | null = null;
    private isSigningIn = false;

    constructor(
        readonly services: Services,
        storage: DeviceStorage,
    ) {
        this.tokenStore = storage.tokenStore;
        this.records = new RecordStore(storage.keyValueStore);
        this.preferences = createPreferencesStore(this.records);
        this.fileStore = new FileStore(services.fileCache);
        this.cachePersister = new CachePersister(
            this.queryClient,
            this.records,
            (scanIds) => void this.fileStore.deleteScanFiles(scanIds),
        );
        this.cachePersister.start();

        this.httpOptions = {
            defaults: services.httpDefaults,
            onServerUnreachable: () => this.connectivity.setOffline(),
        };
        this.publicHttp = createHttpClient(this.httpOptions);
        this.connectivity = new Connectivity(services.networkMonitor, () =>
            this.publicHttp.get('/health'),
        );
        this.connectivity.watchReconnection(() => void refetchAfterOutage(this.queryClient));

        this.store = this.restoreState();
        const { account, hasAccountData } = this.store.getState();
        if (!account && hasAccountData) {
            this.pendingErasure = this.eraseAccountData();
        }
    }

    getAccount(): Account {
        const { account } = this.store.getState();
        if (!account) {
            throw new Error('getAccount requires a signed-in account');
        }
        return account;
    }

    async openNewAccount(authSession: AuthSession): Promise<void> {
        await this.signIn(authSession, async () => true);
    }

    /** Switches to an existing account once it is known whether setup comes first. */
    async openAccount(authSession: AuthSession): Promise<void> {
        await this.signIn(authSession, async (account) => {
            const scannerOptions = getScannerOptions(account);
            await this.queryClient.prefetchQuery(scannerOptions);
            if (this.queryClient.getQueryData(scannerOptions.queryKey) !== null) {
                return false;
            }
            await this.queryClient.prefetchQuery(getAccountScansOptions(account));
            return account.cache.getScans()?.length === 0;
        });
    }

    /** Erases everything of the account from this phone, unsent edits included. */
    async logOut(): Promise<void> {
        const account = this.getAccount();
        this.records.deleteRecords(account.recordPrefix);
        await this.closeAccount(account, { isSessionExpired: false });
    }

    /** Stops all background work and leaves storage as it is. */
    close(): void {
        void this.store.getState().account?.close();
        this.connectivity.close();
        this.queryClient.clear();
    }

    private restoreState(): StoreApi<SessionState> {
        const record = this.records.readRecord<SessionRecord>(SESSION_KEY);
        const store = createStore<SessionState>(() => ({
            ...INITIAL_STATE,
            account: record?.userId ? this.createAccount(record.userId, null) : null,
            sample: record?.sample ?? null,
            hasAccountData: record?.hasAccountData ?? false,
        }));
        store.subscribe(({ account, sample, hasAccountData }) => {
            const userId = account?.userId ?? null;
            const newRecord: SessionRecord = { userId, sample, hasAccountData };
            this.records.writeRecord(SESSION_KEY, newRecord);
        });
        return store;
    }

    private async signIn(
        authSession: AuthSession,
        checkSetupPending: (account: Account) => Promise<boolean>,
    ): Promise<void> {
        // The user can leave a slow log-in and start another. Accounts share one token store.
        if (this.isSigningIn || this.store.getState().account) {
            await this.revokeRefreshToken(authSession.refreshToken);
            return;
        }
        this.isSigningIn = true;
        try {
            const account = await this.saveAccount(authSession);
            const isSetupPending = await checkSetupPending(account);
            this.store.setState({ ...INITIAL_STATE, account, isSetupPending });
        } finally {
            this.isSigningIn = false;
        }
    }

    private async saveAccount({ user, accessToken, refreshToken }: AuthSession): Promise<Account> {
        await Promise.allSettled([this.pendingErasure]);
        if (this.store.getState().hasAccountData) {
            await this.eraseAccountData();
        }
        this.store.setState({ hasAccountData: true });
        await this.tokenStore.setRefreshToken(refreshToken);
        this.queryClient.setQueryData(queryKeys.user(user.id), user);
        return this.createAccount(user.id, accessToken);
    }

    private createAccount(userId: string, accessToken: string | null): Account {
        const clientId =
            this.records.readRecord<string>(CLIENT_ID_KEY) ?? this.services.device.createUuid();
        this.records.writeRecord(CLIENT_ID_KEY, clientId);
        const client = new AccountClient({
            ...this.httpOptions,
            tokenStore: this.tokenStore,
            accessToken,
            clientId,
            onSessionExpired: () => void this.closeAccount(account, { isSessionExpired: true }),
        });
        const account: Account = new Account(userId, client, this);
        return account;
    }

    private async closeAccount(
        account: Account,
        { isSessionExpired }: Pick<SessionState, 'isSessionExpired'>,
    ): Promise<void> {
        this.store.setState({ ...INITIAL_STATE, isSessionExpired });
        this.pendingErasure = account.close().then(() => this.eraseAccountData());
        await this.pendingErasure;
    }

    private async eraseAccountData(): Promise<void> {
        const refreshToken = await this.tokenStore.getRefreshToken();
        if (refreshToken !== null) {
            void this.revokeRefreshToken(refreshToken);
            await this.tokenStore.deleteRefreshToken();
        }
        await this.fileStore.deleteAllFiles();
        this.cachePersister.eraseCache();
        this.records.deleteRecord(CLIENT_ID_KEY);
        this.preferences.setState({ setupStep: null });
        this.store.setState({ hasAccountData: false });
    }

    private async revokeRefreshToken(refreshToken: string): Promise<void> {
        try {
            const headers = createBearerHeaders(refreshToken);
            await this.publicHttp.post('/auth/logout', undefined, { headers });
        } catch (error) {
            // Log-out works offline: the only copy of refreshToken is deleted either way.
            if (!(error instanceof ApiError)) {
                throw error;
            }
        }
    }
}
