import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { DriveError, problemOf } from './problems';

export type Request = Omit<AxiosRequestConfig<string>, 'signal'> & { signal?: AbortSignal };
export type Reply = AxiosResponse<string>;

const DEADLINE_MS = 30_000;
const RETRY_SECONDS = [1, 2, 4, 8, 16, 32];

// Statuses and bodies are judged here: axios would reject a 308, and pass broken JSON off as a string.
const client = axios.create({
  responseType: 'text',
  validateStatus: null,
  transformRequest: [],
  proxy: false,
});

/** Android reports axios's own timeout as any network error, so the deadline is an abort. */
export async function send({ signal, ...request }: Request): Promise<Reply> {
  const call = new AbortController();
  const stop = (): void => call.abort();
  const deadline = setTimeout(stop, DEADLINE_MS);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    return await client.request<string>({ ...request, signal: call.signal });
  } catch {
    throw new DriveError('unanswered');
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', stop);
  }
}

export function tryBody<T>(reply: Reply, shape: ZodType<T>): T | undefined {
  try {
    return shape.parse(JSON.parse(reply.data));
  } catch {
    return undefined;
  }
}

/** A body of another shape was cut short, or came from something else, such as a school's Wi-Fi page. */
export function body<T>(reply: Reply, shape: ZodType<T>): T {
  const value = tryBody(reply, shape);
  if (value === undefined) throw new DriveError('unanswered');
  return value;
}

/** Repeats work, with ever longer pauses, for as long as Google is busy. */
export async function patiently<T>(work: (isRetry: boolean) => Promise<T>): Promise<T> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await work(attempt > 0);
    } catch (error) {
      const problem = problemOf(error);
      const seconds = RETRY_SECONDS[attempt];
      if (!seconds || (problem !== 'rateLimited' && problem !== 'unavailable')) throw error;
      await new Promise((resolve) => setTimeout(resolve, (seconds + Math.random()) * 1000));
    }
  }
}
