import type {Tokens, TokenStore} from 'services/token-store/TokenStore';

export function createMemoryTokenStore(
  tokens: Tokens | null = null,
): TokenStore {
  return {
    readTokens: async () => tokens,
    async writeTokens(newTokens) {
      tokens = newTokens;
    },
    async clearTokens() {
      tokens = null;
    },
  };
}
