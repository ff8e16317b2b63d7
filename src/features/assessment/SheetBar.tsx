import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { openDialog } from '@/components/dialogs/openDialog';
import { confirmDelete, showMenu } from '@/components/dialogs/prompts';
import { fieldStyles } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { CheckRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { countMarks, listMarks } from '@/features/scales/marks';
import { useScaleActions } from '@/features/scales/useScaleActions';
import { useServices } from '@/hooks/useServices';
import type { UndoHistory } from '@/hooks/useUndo';
import { useWrite } from '@/hooks/useWrite';
import { formatDay, today } from '@/lib/dates';
import { space } from '@/theme/tokens';
import { deleteRound, newRound, type Round } from './repository';
import { RoundDialog } from './RoundDialog';
import { roundName } from './roundName';
import type { Selection, Sheet } from './sheet';

interface Props extends Pick<Sheet, 'scale' | 'round' | 'otherRounds'> {
  history: UndoHistory;
  onSelect: (selection: Selection) => unknown;
}

function pickRound(rounds: Round[], current: Round): Promise<Round | 'new' | undefined> {
  const newestFirst = [...rounds].sort((a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt);
  return openDialog<Round | 'new'>((close) => (
    <Dialog
      title={t`Rounds`}
      icon="calendar"
      onDismiss={close}
      buttons={
        <>
          <Button label={t`Close`} kind="neutral" onPress={() => close()} grow />
          <Button label={t`New round`} icon="plus" onPress={() => close('new')} grow />
        </>
      }
    >
      <View role="radiogroup" aria-label={t`Rounds`}>
        {newestFirst.map((round) => (
          <CheckRow
            key={round.id}
            role="radio"
            label={roundName(round)}
            checked={round === current}
            onChange={() => close(round)}
          />
        ))}
      </View>
    </Dialog>
  ));
}

/** Which scale and round the grid shows, and what can be done with them. */
export const SheetBar = memo(function SheetBar({
  scale,
  round,
  otherRounds,
  history,
  onSelect,
}: Props): ReactElement {
  const { database } = useServices();
  const write = useWrite();
  const scales = useScaleActions(scale.classId, (scaleId) => onSelect({ scaleId }));
  const name = roundName(round);
  const open = ({ id, scaleId }: Round): unknown => onSelect({ scaleId, roundId: id });

  async function edit(heading: string, edited: Round): Promise<void> {
    if (await openDialog<true>((close) => <RoundDialog heading={heading} round={edited} close={close} />))
      open(edited);
  }
  const startRound = (): Promise<void> => edit(t`New round`, newRound(scale.id, today()));

  async function changeRound(): Promise<void> {
    const picked = await pickRound([round, ...otherRounds], round);
    if (picked) await (picked === 'new' ? startRound() : open(picked));
  }

  async function remove(): Promise<void> {
    const count = countMarks(await database.read((db) => listMarks(db, { roundId: round.id })));
    const message = plural(count, {
      one: '# mark goes with it. The scale stays.',
      other: '# marks go with it. The scale stays.',
    });
    if (
      (await confirmDelete(t`Delete the round of ${name}?`, message)) &&
      (await write(async (db) => deleteRound(db, round.id)))
    )
      history.steps.set([]);
  }

  const showActions = (): unknown =>
    showMenu(scale.name, [
      { label: t`New round`, icon: 'plus', onPress: startRound },
      {
        label: t`Export this round`,
        icon: 'printer',
        onPress: () => router.push(`/class/${scale.classId}/export?kind=scale&roundId=${round.id}`),
      },
      { label: t`Edit round`, icon: 'calendar', onPress: () => edit(t`Edit round`, round) },
      { label: t`Delete round`, icon: 'x-circle', tone: 'danger', onPress: remove },
      ...scales.menuFor(scale),
    ]);

  return (
    <View style={styles.bar}>
      <Touch
        aria-label={`${t`Scale`}: ${scale.name}`}
        onPress={() => scales.pick(scale.id)}
        style={[fieldStyles.box, styles.select, layout.fill]}
      >
        <Text variant="label" numberOfLines={2} style={layout.fill}>
          {scale.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touch>
      <Touch
        aria-label={`${t`Round`}: ${name}`}
        onPress={changeRound}
        style={[fieldStyles.box, styles.select, styles.round]}
      >
        <View style={layout.shrink}>
          <Text variant="fine" color="muted" numberOfLines={1}>
            {round.title ?? t`Round`}
          </Text>
          <Text variant="label">{formatDay(round.date, 'short')}</Text>
        </View>
        <Icon name="chevron-down" size={16} />
      </Touch>
      <IconButton icon="more-vertical" label={t`Scale and round actions`} onPress={showActions} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: space.sm, paddingVertical: space.xs },
  select: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  round: { maxWidth: '36%', marginLeft: 6 },
});
