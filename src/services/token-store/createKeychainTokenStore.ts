import type * as Keychain from 'react-native-keychain';
import type {TokenStore} from './TokenStore';

export type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const service = 'app.throughline.golf.tokens';

export function createKeychainTokenStore(
  keychain: KeychainLibrary,
): TokenStore {
  return {
    async readTokens() {
      const credentials = await keychain.getGenericPassword({service});
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async writeTokens(tokens) {
      const result = await keychain.setGenericPassword(
        tokens.userId,
        JSON.stringify(tokens),
        {
          service,
          // An upload may outlast the screen lock, and a backup must not carry tokens to another phone.
          accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
      );
      if (!result) {
        throw new Error(
          `The keychain rejected the tokens of user ${tokens.userId}`,
        );
      }
    },
    async clearTokens() {
      await keychain.resetGenericPassword({service});
    },
  };
}
