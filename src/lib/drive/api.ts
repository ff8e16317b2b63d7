import { z } from 'zod';
import { type Reply, type Request, send, tryBody } from './http';
import { DriveError, type DriveProblem } from './problems';
import type { DriveAccount } from './types';

/** One authorised call. Any status but a success or one of `expected` throws its DriveError. */
export type Call = (request: Request, ...expected: number[]) => Promise<Reply>;

const errorShape = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).optional() }),
});

const REASONS = new Map<string | undefined, DriveProblem>([
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['storageQuotaExceeded', 'full'],
  ['insufficientPermissions', 'refused'],
  ['domainPolicy', 'policy'],
  ['dailyLimitExceeded', 'dailyLimit'],
  ['appNotAuthorizedToFile', 'forbidden'],
]);

function problemIn(reply: Reply): DriveProblem {
  if (reply.status === 401) return 'refused';
  if (reply.status === 404) return 'missing';
  if (reply.status === 429) return 'rateLimited';
  if (reply.status >= 500) return 'unavailable';
  const error = tryBody(reply, errorShape)?.error;
  // Without Google's error body, it was something on the way that said no.
  if (!error) return 'unanswered';
  return REASONS.get(error.errors?.[0]?.reason) ?? 'rejected';
}

export function driveApi(apiUrl: string, account: DriveAccount): Call {
  async function sendWithToken(request: Request, renew: boolean): Promise<Reply> {
    const token = await account.accessToken(renew, request.signal);
    return send({
      ...request,
      baseURL: apiUrl,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  }

  return async (request, ...expected) => {
    let reply = await sendWithToken(request, false);
    if (reply.status === 401) reply = await sendWithToken(request, true);
    if (reply.status >= 300 && !expected.includes(reply.status)) throw new DriveError(problemIn(reply));
    return reply;
  };
}
