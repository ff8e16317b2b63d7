import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SummaryPanel } from '@/components/figures';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useServices, useSetting } from '@/hooks/useServices';
import { formatMoment } from '@/lib/dates';
import { queueOf } from '../drive/appQueue';
import { connect } from '../drive/driveFlows';
import { useBackupProgress } from '../drive/useBackupProgress';
import { describeChanges } from '../reminder';
import { saving } from '../saving';
import { useReminder } from '../useReminder';

/** What waits or went wrong, with the ways on from it. */
function JobNotice(): ReactElement | null {
  const services = useServices();
  const reminder = useReminder();
  const isQueued = useSetting('backupQueued');
  const problem = useSetting('driveProblem');
  if (!reminder || !(isQueued || problem)) return null;
  return (
    <Notice {...reminder}>
      <Button
        label={isQueued ? t`Cancel backup` : t`Dismiss`}
        kind="neutral"
        onPress={() => saving(queueOf(services).cancel())}
        grow
      />
      {problem === 'refused' && <Button label={t`Reconnect`} onPress={() => connect(services)} grow />}
    </Notice>
  );
}

export function StatusPanel(): ReactElement {
  const lastBackupAt = useSetting('lastBackupAt');
  const changedSince = useSetting('changedSince');
  const progress = useBackupProgress();
  const standing = changedSince
    ? describeChanges(changedSince)
    : lastBackupAt && t`Nothing has changed since.`;
  const line = progress === null ? standing : t`Backing up`;
  return (
    <>
      <JobNotice />
      <SummaryPanel
        figures={[{ label: t`Last backup`, value: lastBackupAt ? formatMoment(lastBackupAt) : t`None yet` }]}
      >
        {!!line && (
          <Text variant="small" color="onDarkMuted">
            {line}
          </Text>
        )}
        {progress !== null && <ProgressBar fraction={progress} label={t`Backing up`} onDark />}
      </SummaryPanel>
    </>
  );
}
