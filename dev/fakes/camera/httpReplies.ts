import type {ServerResponse} from 'node:http';

export function sendJson(response: ServerResponse, body: unknown): void {
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(body));
}

export function sendBytes(
  response: ServerResponse,
  contentType: string,
  bytes: Uint8Array,
): void {
  response.setHeader('Content-Type', contentType);
  response.end(bytes);
}

export function sendStatus(response: ServerResponse, status: number): void {
  response.writeHead(status).end();
}
