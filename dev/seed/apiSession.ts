import axios, {type AxiosInstance} from 'axios';
import type {components} from 'data/api/schema.gen';
import fs from 'node:fs/promises';
import {findCode} from '../preview/panel/caughtCodes';
import type {CaughtCode} from '../stack/mailCatcher';
import type {DemoAccount} from './demoAccounts';

export type Schemas = components['schemas'];

export type ApiServer = {
  apiUrl: string;
  listCodes(): CaughtCode[] | Promise<CaughtCode[]>;
};

export type ApiSession = {
  email: string;
  user: Schemas['Profile'];
  http: AxiosInstance;
};

/** Signs in through the public code flow, and sets the account's profile. */
export async function openApiSession(
  server: ApiServer,
  {email, profile}: DemoAccount,
): Promise<ApiSession> {
  const http = axios.create({baseURL: server.apiUrl, proxy: false});
  await http.post('/auth/code', {email});
  const code = findCode(await server.listCodes(), email);
  const signIn = await http.post<Schemas['SignIn']>('/auth/verify', {
    email,
    code,
  });
  http.defaults.headers.common.Authorization = `Bearer ${signIn.data.accessToken}`;
  if (signIn.data.user.role) {
    return {email, user: signIn.data.user, http};
  }
  const update = await http.patch<Schemas['Profile']>('/me', profile);
  return {email, user: update.data, http};
}

/** Uploads a file in one tus request and returns the upload ID. */
export async function uploadFile(
  {http}: ApiSession,
  filePath: string,
): Promise<string> {
  const bytes = await fs.readFile(filePath);
  const creation = await http.post('/uploads', undefined, {
    headers: {'Tus-Resumable': '1.0.0', 'Upload-Length': bytes.length},
  });
  const uploadId = String(creation.headers.location).split('/').at(-1) ?? '';
  await http.patch(`/uploads/${uploadId}`, bytes, {
    headers: {
      'Tus-Resumable': '1.0.0',
      'Upload-Offset': 0,
      'Content-Type': 'application/offset+octet-stream',
    },
  });
  return uploadId;
}
