import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirmDelete } from '@/components/dialogs/prompts';
import { Loaded } from '@/components/Loaded';
import { useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { formatMoment } from '@/lib/dates';
import { deleteReplaced, listReplaced } from '../restore/replacedData';
import { undoRestore } from '../restore/restoreFlows';
import { MomentRow } from './MomentRow';

function ReplacedRow({ replacedAt }: { replacedAt: number }): ReactElement {
  const services = useServices();
  const write = useWrite();
  const moment = formatMoment(replacedAt);

  async function discard(): Promise<void> {
    if (
      await confirmDelete(
        t`Delete the replaced records?`,
        t`The restore of ${moment} can then no longer be undone.`,
      )
    )
      await write((db) => deleteReplaced(db, replacedAt));
  }

  return (
    <MomentRow moment={moment}>
      <Button
        label={t`Undo`}
        spokenLabel={t`Undo: ${moment}`}
        kind="outlined"
        onPress={() => undoRestore(services, replacedAt)}
      />
      <IconButton icon="trash-2" label={t`Delete: ${moment}`} color="danger" onPress={discard} />
    </MomentRow>
  );
}

export function UndoCard(): ReactElement {
  return (
    <Loaded query={useRead(['replacedData'], listReplaced)}>
      {(times) =>
        times.length > 0 && (
          <Card
            title={t`Undo a restore`}
            hint={t`The records that a restore replaced stay here until you delete them.`}
          >
            {times.map((time) => (
              <ReplacedRow key={time} replacedAt={time} />
            ))}
          </Card>
        )
      }
    </Loaded>
  );
}
