import type {UserCredentials} from 'react-native-keychain';
import {
  createKeychainTokenStore,
  type KeychainLibrary,
} from './createKeychainTokenStore';

const tokens = {
  userId: 'user-1',
  accessToken: 'access',
  refreshToken: 'refresh',
};

function createKeychain(): KeychainLibrary {
  let credentials: UserCredentials | false = false;
  return {
    ACCESSIBLE: {} as KeychainLibrary['ACCESSIBLE'],
    getGenericPassword: async () => credentials,
    async setGenericPassword(username, password) {
      credentials = {username, password} as UserCredentials;
      return credentials;
    },
    async resetGenericPassword() {
      credentials = false;
      return true;
    },
  };
}

it('reads the tokens that it wrote', async () => {
  const store = createKeychainTokenStore(createKeychain());

  await store.writeTokens(tokens);

  expect(await store.readTokens()).toEqual(tokens);
});

it('reads null after clearing', async () => {
  const store = createKeychainTokenStore(createKeychain());
  await store.writeTokens(tokens);

  await store.clearTokens();

  expect(await store.readTokens()).toBeNull();
});

it('rejects when the keychain refuses the write', async () => {
  const store = createKeychainTokenStore({
    ...createKeychain(),
    setGenericPassword: async () => false,
  });

  await expect(store.writeTokens(tokens)).rejects.toThrow('user-1');
});
