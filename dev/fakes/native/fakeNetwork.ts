import {AxiosHeaders} from 'axios';
import {createFakeApiServer} from '../api-server/createFakeApiServer';
import {FAKE_API_URL} from '../api-server/database';
import {handleRequest} from '../api-server/handleRequest';
import {Problem} from '../api-server/routeTypes';

/** Answers every FakeXmlHttpRequest and FakeWebSocket, whatever their host. */
export const apiServer = createFakeApiServer();

/** The members that axios's XHR adapter uses. */
export class FakeXmlHttpRequest {
  onloadend: (() => void) | null = null;
  status = 0;
  responseText = '';
  private method = '';
  private url = new URL(FAKE_API_URL);
  private requestHeaders = new AxiosHeaders();
  private responseHeaders: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method.toLowerCase();
    this.url = new URL(url, FAKE_API_URL);
  }

  setRequestHeader(name: string, value: string): void {
    this.requestHeaders.set(name, value);
  }

  getAllResponseHeaders(): string {
    return new AxiosHeaders(this.responseHeaders).toString();
  }

  abort(): void {
    this.onloadend = null;
  }

  async send(body: string | ArrayBuffer | null): Promise<void> {
    const {status, headers, data} = await handleRequest(apiServer.db, {
      method: this.method,
      url: this.url.pathname,
      params: Object.fromEntries(this.url.searchParams),
      headers: this.requestHeaders,
      data: body ?? undefined,
    }).catch(error => {
      if (!(error instanceof Problem)) {
        throw error;
      }
      return {
        status: error.status,
        headers: {},
        data: JSON.stringify({code: error.code}),
      };
    });
    this.status = status;
    this.responseHeaders = headers;
    this.responseText = String(data ?? '');
    this.onloadend?.();
  }
}

export class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: {data: string}) => void;
  onclose?: () => void;
  close: () => void;

  constructor(url: string) {
    this.close = apiServer.openSocket(new URL(url, FAKE_API_URL).href, {
      onOpen: () => this.onopen?.(),
      onMessage: data => this.onmessage?.({data}),
      onClose: () => this.onclose?.(),
    }).close;
  }
}
