import type { IncomingHttpHeaders } from 'node:http';

export interface Question {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export function json(value: unknown, status = 200): Answer {
  return {
    status,
    headers: { 'Content-Type': 'application/json; charset=UTF-8' },
    body: JSON.stringify(value),
  };
}

export function driveError(code: number, reason: string, message = reason): Answer {
  return json({ error: { code, message, errors: [{ domain: 'global', reason, message }] } }, code);
}
