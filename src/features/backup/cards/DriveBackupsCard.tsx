import { t } from '@lingui/core/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useServices, useSetting } from '@/hooks/useServices';
import { formatMoment } from '@/lib/dates';
import type { StoredBackup } from '@/lib/drive/types';
import { dotted } from '@/lib/text';
import { BACKUPS_KEPT } from '../drive/backUpOnce';
import { withDrive } from '../drive/connection';
import { formatSize } from '../file/size';
import { restoreFromDrive } from '../restore/restoreFlows';
import { MomentRow } from './MomentRow';

export function DriveBackupsCard(): ReactElement {
  const services = useServices();
  // Another phone or the Drive app may change the list, so it is asked for at each visit.
  const query = useQuery({
    queryKey: ['driveBackups', useSetting('lastBackupAt')],
    queryFn: ({ signal }) => withDrive(services, ({ store }) => store.list({ signal })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function renderRow(backup: StoredBackup, index: number): ReactElement {
    const moment = formatMoment(backup.createdAt);
    return (
      <MomentRow
        key={backup.id}
        moment={moment}
        detail={dotted(formatSize(backup.sizeBytes), index === 0 && t`Newest`)}
      >
        <Button
          label={t`Restore`}
          spokenLabel={t`Restore: ${moment}`}
          kind="outlined"
          onPress={() => restoreFromDrive(services, backup, query.refetch)}
        />
      </MomentRow>
    );
  }

  return (
    <Card title={t`Backups in Drive`} hint={t`The newest ${BACKUPS_KEPT} are kept.`}>
      <Loaded query={query}>
        {(backups) =>
          backups.length ? (
            backups.map(renderRow)
          ) : (
            <EmptyState
              icon="cloud"
              title={t`No backups yet`}
              message={t`If you expected some, connect the Google account that you used before.`}
            />
          )
        }
      </Loaded>
    </Card>
  );
}
