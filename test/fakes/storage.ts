import type { KeyValueStore, TokenStore } from '@/services/storage';

export class FakeKeyValueStore implements KeyValueStore {
    readonly items = new Map<string, string>();

    getAllKeys(): string[] {
        return [...this.items.keys()];
    }

    getItem(key: string): string | null {
        return this.items.get(key) ?? null;
    }

    setItem(key: string, value: string): void {
        this.items.set(key, value);
    }

    removeItem(key: string): void {
        this.items.delete(key);
    }
}

export class FakeTokenStore implements TokenStore {
    refreshToken: string | null = null;

    async getRefreshToken(): Promise<string | null> {
        return this.refreshToken;
    }

    async setRefreshToken(refreshToken: string): Promise<void> {
        this.refreshToken = refreshToken;
    }

    async deleteRefreshToken(): Promise<void> {
        this.refreshToken = null;
    }
}
