import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { openDialog } from '@/components/dialogs/openDialog';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { countsLabel, type Delta } from '@/features/participation/counts';
import { fullName } from '@/features/students/student';
import { numberLabel } from '@/features/students/StudentName';
import { useStableCallback } from '@/hooks/useStableCallback';
import { dotted } from '@/lib/text';
import { toast } from '@/lib/toast';
import { pickTurn } from './fairTurn';
import type { LessonRow } from './lesson';

function showTurn({ student, counts }: LessonRow): Promise<Delta | 'another' | undefined> {
  return openDialog<Delta | 'another'>((close) => (
    <Dialog
      title={t`Whose turn?`}
      icon="shuffle"
      onDismiss={close}
      buttons={
        <>
          <Button label={t`Close`} kind="neutral" onPress={() => close()} grow />
          <Button
            label={t`Pick another`}
            kind="neutral"
            icon="shuffle"
            onPress={() => close('another')}
            grow
          />
        </>
      }
    >
      <View>
        <Text variant="display" role="heading" style={layout.centredText}>
          {fullName(student)}
        </Text>
        <Text color="muted" style={layout.centredText}>
          {dotted(numberLabel(student), countsLabel(counts))}
        </Text>
      </View>
      <View style={layout.row}>
        <Button label={t`Minus`} icon="minus" kind="outlined" onPress={() => close(-1)} grow />
        <Button label={t`Plus`} icon="plus" onPress={() => close(1)} grow />
      </View>
    </Dialog>
  ));
}

export function useFairTurn(rows: LessonRow[], onTap: (studentId: string, delta: Delta) => void): () => void {
  const picked = useRef<string[]>([]);

  async function giveTurn(): Promise<void> {
    const row = pickTurn(rows, picked.current, Math.random());
    if (!row) return toast(t`Nobody is present.`, 'warning');
    picked.current.push(row.student.id);
    const answer = await showTurn(row);
    if (answer === 'another') await giveTurn();
    else if (answer) onTap(row.student.id, answer);
  }

  return useStableCallback(() => void giveTurn());
}
