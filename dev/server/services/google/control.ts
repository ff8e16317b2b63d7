import { accountOf, type Metadata } from './accounts';
import type { Fault } from './faults';
import { describeFile } from './files';
import { type Answer, json, type Question } from './messages';
import { endTokens } from './oauth';
import { TEST_ACCOUNT } from './setup';
import { addFile } from './uploads';

interface Orders {
  /** Takes the place of the faults that were on. */
  faults?: Fault[];
  endTokens?: 'access' | 'all';
  addFiles?: (Metadata & { text: string; trashed?: boolean })[];
}

/** Not part of Google: changes an account as the posted JSON says, and tells what it holds. */
export function control({ query, body }: Question): Answer {
  const account = accountOf(query.get('account') ?? TEST_ACCOUNT);
  const orders = JSON.parse(body.toString() || '{}') as Orders;
  if (orders.faults) account.faults = orders.faults;
  if (orders.endTokens) endTokens(account, orders.endTokens);
  for (const { text, ...metadata } of orders.addFiles ?? []) addFile(account, metadata, Buffer.from(text));
  return json({ files: account.files.map((file) => describeFile(file, 'id,name,size')), log: account.log });
}
