import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Columns } from '@/components/Columns';
import { Page } from '@/components/Page';
import { EraseCard } from './EraseCard';
import { LockCard } from './LockCard';
import { SentFacts, StoredFacts } from './PrivacyFacts';

export function PrivacyScreen(): ReactElement {
  return (
    <Page title={t`Privacy`} subtitle={t`Your records belong to you`}>
      <LockCard />
      <Columns minWidth={340} most={2}>
        <StoredFacts />
        <SentFacts />
      </Columns>
      <EraseCard />
    </Page>
  );
}
