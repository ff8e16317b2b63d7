import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirmDelete } from '@/components/dialogs/prompts';
import { IconTile } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { useWrite } from '@/hooks/useWrite';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { BehaviourLabels } from './BehaviourLabels';
import { type BehaviourEntry, deleteBehaviour } from './repository';
import { useLogBehaviour } from './useLogBehaviour';
import { behaviourKindName } from './wording';

export function BehaviourLog({
  studentId,
  entries,
}: {
  studentId: string;
  entries: BehaviourEntry[];
}): ReactElement {
  const write = useWrite();
  const log = useLogBehaviour();

  async function remove(id: string, label: string): Promise<void> {
    if (await confirmDelete(t`Delete this entry?`, label)) await write((db) => deleteBehaviour(db, id));
  }

  return (
    <>
      <Card title={t`Log behaviour`}>
        <BehaviourLabels onPick={(behaviour) => log([studentId], behaviour)} />
      </Card>
      <Card title={t`Behaviour log`} hint={entries.length === 0 ? t`Nothing yet. Tap a label above.` : ''}>
        {entries.map(({ id, kind, label, date }) => (
          <View key={id} style={layout.row}>
            <IconTile
              name={kind === 'positive' ? 'smile' : 'trending-up'}
              tone={kind === 'positive' ? 'success' : 'warning'}
            />
            <View style={layout.fill}>
              <Text variant="strong">{label}</Text>
              <Text variant="caption" color="muted">
                {dotted(behaviourKindName(kind), formatDay(date))}
              </Text>
            </View>
            <IconButton icon="trash-2" label={`${t`Delete`}: ${label}`} onPress={() => remove(id, label)} />
          </View>
        ))}
      </Card>
    </>
  );
}
