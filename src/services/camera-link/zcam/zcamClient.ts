import axios, {type AxiosResponse, type ResponseType} from 'axios';
import {z} from 'zod';

import {
  formatCameraAddress,
  type CameraAddress,
} from 'features/connected-camera/cameraAddress';
import {
  CameraError,
  type CameraErrorCode,
} from 'features/connected-camera/cameraError';
import {createMutex} from 'features/async/createMutex';

const REQUEST_TIMEOUT_MS = 5000;
const UNSUPPORTED_SETTING_CODE = -1;

const errorCodesByHttpStatus: Record<number, CameraErrorCode | undefined> = {
  401: 'authenticationRequired',
  409: 'busy',
};

// `/info` and `act=info` may reply without a `code`.
const replySchema = z.object({code: z.number().default(0)});

export type ZcamClient = {
  address: CameraAddress;
  getUrl(path: string): string;
  sendCommand(path: string): Promise<void>;
  readJson<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
};

function parseReply<Reply>(
  path: string,
  data: unknown,
  schema: z.ZodType<Reply>,
): Reply {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new CameraError(
      'unexpectedReply',
      `GET ${path}: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

export function createZcamClient(address: CameraAddress): ZcamClient {
  const baseUrl = `http://${formatCameraAddress(address)}`;
  // An instance of its own: the API client's interceptors add the access token.
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // Commands are GET requests, which iOS may otherwise answer from its URL cache.
    headers: {'Cache-Control': 'no-cache'},
    proxy: false,
    validateStatus: null,
  });
  // The camera drops concurrent requests.
  const runExclusive = createMutex();

  async function sendRequest<Data>(
    path: string,
    responseType: ResponseType,
  ): Promise<Data> {
    let response: AxiosResponse<Data>;
    try {
      response = await runExclusive(() => http.get<Data>(path, {responseType}));
    } catch (error) {
      throw new CameraError('unreachable', `GET ${path}: ${String(error)}`);
    }
    if (response.status !== 200) {
      throw new CameraError(
        errorCodesByHttpStatus[response.status] ?? 'unexpectedReply',
        `GET ${path}: status=${response.status}`,
      );
    }
    return response.data;
  }

  async function readJson<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const data = await sendRequest(path, 'json');
    const {code} = parseReply(path, data, replySchema);
    if (code !== 0) {
      throw new CameraError(
        code === UNSUPPORTED_SETTING_CODE ? 'unsupportedSetting' : 'rejected',
        `GET ${path}: code=${code}`,
      );
    }
    return parseReply(path, data, schema);
  }

  return {
    address,
    getUrl: path => baseUrl + path,
    readJson,
    async sendCommand(path) {
      await readJson(path, replySchema);
    },
    async readBytes(path) {
      return new Uint8Array(
        await sendRequest<ArrayBuffer>(path, 'arraybuffer'),
      );
    },
  };
}
