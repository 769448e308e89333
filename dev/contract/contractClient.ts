import axios from 'axios';
import {toFailure} from 'data/api/apiError';
import {
  createRequest,
  type ApiRequest,
  type HttpMethod,
  type PathOf,
} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import {uploadFile} from 'data/api/uploadFile';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {createMemoryFileStore} from '../fakes/media/memoryFileStore';
import {fixtures} from '../fixtures/fixtures';
import {findCode} from '../preview/panel/caughtCodes';
import type {TestServer} from '../testing/createTestPhone';
import {IMAGE_BYTES} from '../testing/phoneActions';

export type GetServer = () => TestServer;

export type Client = ReturnType<typeof createClient>;

export type Account = Client & Schemas['SignIn'] & {id: string};

export function createClient(server: TestServer, accessToken?: string) {
  const http = axios.create({
    baseURL: server.apiUrl,
    adapter: server.httpAdapter,
    headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
  });
  const send = <Body>(request: ApiRequest<Body>) => http.request<Body>(request);

  async function call<Method extends HttpMethod, Path extends PathOf<Method>>(
    ...parameters: Parameters<typeof createRequest<Method, Path>>
  ) {
    return (await send(createRequest(...parameters))).data;
  }

  async function upload(bytes: Uint8Array): Promise<string> {
    const fileStore = createMemoryFileStore();
    await fileStore.appendBytes('file', bytes);
    return uploadFile({send, fileStore, path: 'file'});
  }

  async function uploadVideo(path = fixtures.landscape.path) {
    return {
      uploadId: await upload(fs.readFileSync(path)),
      thumbnailUploadId: await upload(IMAGE_BYTES),
    };
  }

  return {send, call, upload, uploadVideo};
}

export function createEmail(): string {
  return `${randomUUID()}@throughline.test`;
}

export async function createAccount(
  server: TestServer,
  profile?: Schemas['ProfileUpdate'],
): Promise<Account> {
  const email = createEmail();
  const visitor = createClient(server);
  await visitor.call('post', '/auth/code', {body: {email}});
  const code = findCode(await server.listCodes(), email);
  const signIn = await visitor.call('post', '/auth/verify', {
    body: {email, code},
  });
  const client = createClient(server, signIn.accessToken);
  const user = profile
    ? await client.call('patch', '/me', {body: profile})
    : signIn.user;
  return {...client, ...signIn, user, id: user.id};
}

/** The status and problem code of a refused request, such as `404 not_found`. */
export function getRefusal(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'accepted',
    error => `${toFailure(error).status} ${toFailure(error).code}`,
  );
}

export function createVersion(updatedAt = new Date().toISOString()) {
  return {mutationId: randomUUID(), updatedAt};
}

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + 30_000;
  while (!condition()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting for ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}
