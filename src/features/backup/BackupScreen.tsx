import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SummaryPanel } from '@/components/figures';
import { Page } from '@/components/Page';
import { useSetting } from '@/hooks/useServices';
import { formatMoment } from '@/lib/dates';

export function BackupScreen(): ReactElement {
  const last = useSetting('lastBackupAt');
  return (
    <Page title={t`Backup`}>
      <SummaryPanel figures={[{ label: t`Last backup`, value: last ? formatMoment(last) : t`None yet` }]} />
    </Page>
  );
}
