import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { SentFacts, StoredFacts } from './PrivacyFacts';

export function PrivacyScreen(): ReactElement {
  return (
    <Page title={t`Privacy`}>
      <StoredFacts />
      <SentFacts />
    </Page>
  );
}
