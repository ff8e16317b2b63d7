import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { cardStyles } from '@/components/Card';
import { showMenu } from '@/components/dialogs/prompts';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { type DayRange, formatRange } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { space, tones } from '@/theme/tokens';
import { WeekText } from '../WeekText';
import { weekDates, weekName } from '../wording';
import { type DraftWeek, joinedToPrevious, type PlanDraft, type PreviewWeek } from './draft';
import { editDraftWeek } from './editDraftWeek';
import { describeProblem } from './problems';

interface Props {
  week: PreviewWeek;
  draft: PlanDraft;
  onChange: (weeks: DraftWeek[]) => void;
}

export function PreviewRow({
  week: { slot, problem, free, ...week },
  draft: { weeks, calendar },
  onChange,
}: Props): ReactElement {
  const name = slot ? weekName(slot.weekNo) : week.written || t`No date`;
  const dates = free ? formatRange(free) : '';
  const isFirst = weeks[0]?.id === week.id;
  const replace = (...others: DraftWeek[]): void =>
    onChange(weeks.flatMap((own) => (own.id === week.id ? others : own)));
  const join = (): void => onChange(joinedToPrevious(weeks, week.id));

  async function edit(): Promise<void> {
    const edited = await editDraftWeek(
      week,
      free ?? week.range ?? (expectedWeeks(calendar).at(-1) as DayRange),
    );
    if (edited) replace(edited);
  }

  const openMenu = (): Promise<void> =>
    showMenu(name, [
      { label: t`Edit week`, icon: 'edit-2', onPress: edit },
      !isFirst && { label: t`Join the row above`, icon: 'corner-left-up', onPress: join },
      { label: t`Leave out`, icon: 'x', tone: 'danger', onPress: () => replace() },
    ]);

  return (
    <View role="group" aria-label={name} style={[cardStyles.card, styles.card, problem && styles.red]}>
      <View style={layout.topRow}>
        <View style={[layout.fill, layout.tightStack]}>
          <Text variant="strong" color={problem ? 'danger' : 'navy'}>
            {dotted(name, slot && weekDates(slot))}
          </Text>
          {problem && (
            <Text variant="label" color="danger">
              {describeProblem(problem)}
            </Text>
          )}
          <WeekText week={week} lines={2} />
        </View>
        <View style={styles.more}>
          <IconButton icon="more-vertical" label={t`More for ${name}`} onPress={openMenu} />
        </View>
      </View>
      {problem && (
        <View style={layout.wrap}>
          {free && <Button label={t`Use ${dates}`} onPress={() => replace({ ...week, range: free })} grow />}
          {!free && !isFirst && problem !== 'tooLong' && (
            <Button label={t`Join the row above`} onPress={join} grow />
          )}
          <Button label={t`Edit`} kind="outlined" onPress={() => void edit()} grow />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  red: { backgroundColor: tones.danger.fill, borderColor: tones.danger.border },
  more: { margin: -space.sm },
});
