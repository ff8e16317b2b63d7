import type { Account } from './accounts';
import { type Answer, driveError, json } from './messages';

export type Step = 'token' | 'generateIds' | 'create' | 'chunk' | 'get' | 'list' | 'download' | 'delete';

export interface Fault {
  step: Step;
  /** A status with its reason, no answer at all, a dropped connection, or half of the body. */
  effect: [number, string] | 'hang' | 'drop' | 'cut';
  /** The step is carried out, and only its answer goes wrong. */
  afterwards?: boolean;
  /** How many calls pass first. */
  skip?: number;
  /** How many calls fail: all of them, if left out. */
  times?: number;
}

export type Outcome = Answer | 'hang' | 'drop';

function takeFault(account: Account, step: Step): Fault | undefined {
  const fault = account.faults.find((candidate) => candidate.step === step && candidate.times !== 0);
  if (fault?.skip) return void fault.skip--;
  if (fault?.times) fault.times--;
  return fault;
}

/** Carries out a step, unless a fault is switched on for it. */
export function attempt(account: Account, step: Step, work: () => Answer): Outcome {
  account.log.push(step);
  const fault = takeFault(account, step);
  if (!fault) return work();
  if (fault.effect === 'cut') {
    const { body = '', ...answer } = work();
    return { ...answer, body: body.slice(0, body.length / 2) };
  }
  if (fault.afterwards) work();
  if (typeof fault.effect === 'string') return fault.effect;
  const [status, reason] = fault.effect;
  return step === 'token' ? json({ error: reason }, status) : driveError(status, reason);
}
