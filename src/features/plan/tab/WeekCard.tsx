import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { cardStyles } from '@/components/Card';
import { layout } from '@/components/layout';
import { Tick } from '@/components/rows';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { Chip } from '@/components/fields/Choices';
import { formatDay } from '@/lib/dates';
import { space } from '@/theme/tokens';
import { outcomeLabel, type Week } from '../plan';
import type { MarkReached } from '../usePlan';
import { OutcomeText, WeekText } from '../WeekText';
import { weekDates, weekName } from '../wording';

export type Standing = 'current' | 'next' | 'behind' | undefined;

/** The handlers keep their identity, so that a tap redraws one card. */
interface Props {
  week: Week;
  standing: Standing;
  onReached: MarkReached;
  onAssess: (week: Week) => void;
  onMenu: (week: Week) => unknown;
}

function reachedLabel({ reached, rows }: Week): string {
  const last = rows
    .map((row) => row.reachedOn)
    .sort()
    .at(-1);
  if (!reached || !last) return t`Mark reached`;
  const date = formatDay(last);
  return t`Reached ${date}`;
}

function WeekCardView({ week, standing, onReached, onAssess, onMenu }: Props): ReactElement {
  const name = weekName(week.weekNo);
  const isNow = standing === 'current' || standing === 'next';
  const hasSeveral = week.outcomes.length > 1;

  return (
    <View
      role="group"
      aria-label={name}
      style={[cardStyles.card, isNow && cardStyles.highlighted, styles.card]}
    >
      <View style={[layout.tightRow, styles.head]}>
        <View style={[layout.fill, styles.title]}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="small" color="secondary">
            {weekDates(week)}
          </Text>
          {isNow && (
            <Badge label={standing === 'next' ? t({ message: 'Next', context: 'week' }) : t`This week`} />
          )}
          {standing === 'behind' && <Badge label={t`Not reached`} tone="warning" />}
        </View>
        <IconButton icon="more-vertical" label={t`More for ${name}`} onPress={() => onMenu(week)} />
      </View>
      <WeekText week={week} hideOutcomes={hasSeveral} />
      {hasSeveral &&
        week.outcomes.map((row) => (
          <Touch
            key={row.id}
            role="checkbox"
            aria-label={outcomeLabel(row)}
            aria-checked={row.reached}
            onPress={() => onReached([row], !row.reached)}
            style={[layout.row, styles.outcome]}
          >
            <Tick checked={row.reached} />
            <OutcomeText outcome={row} />
          </Touch>
        ))}
      <View style={layout.wrap}>
        <Chip
          role="checkbox"
          tone="success"
          icon={week.reached ? 'check-circle' : 'circle'}
          label={reachedLabel(week)}
          selected={week.reached}
          onPress={() => onReached(week.rows, !week.reached)}
        />
        {isNow && week.outcomes.length > 0 && (
          <Button label={t`Assess this outcome`} kind="outlined" onPress={() => onAssess(week)} grow />
        )}
      </View>
    </View>
  );
}

export const WeekCard = memo(
  WeekCardView,
  (before, after) =>
    before.standing === after.standing &&
    before.week.rows.length === after.week.rows.length &&
    before.week.rows.every((row, index) => row === after.week.rows[index]),
);

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  outcome: { justifyContent: 'flex-start' },
  head: { marginVertical: -space.sm, marginRight: -space.sm },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
});
