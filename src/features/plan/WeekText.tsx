import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { t } from '@lingui/core/macro';
import { isBlank, type Outcome, type WeekContent } from './plan';

export function OutcomeText({ outcome, lines }: { outcome: Outcome; lines?: number }): ReactElement {
  return (
    <Text variant="small" color="secondary" numberOfLines={lines} style={layout.shrink}>
      {!!outcome.outcomeCode && <Text variant="label" color="primary">{`${outcome.outcomeCode}  `}</Text>}
      {outcome.outcomeText}
    </Text>
  );
}

interface Props {
  week: WeekContent;
  /** Cuts each text to this many lines. */
  lines?: number;
  /** For a card that lists the outcomes itself. */
  hideOutcomes?: boolean;
}

/** A week's unit, topic and outcomes. */
export function WeekText({ week, lines, hideOutcomes }: Props): ReactElement {
  return (
    <View style={layout.tightStack}>
      {isBlank(week) && <Text variant="small" color="secondary">{t`Nothing planned yet`}</Text>}
      {!!week.unit && (
        <Text variant="label" color="secondary" numberOfLines={lines}>
          {week.unit}
        </Text>
      )}
      {!!week.topic && (
        <Text variant="strong" numberOfLines={lines}>
          {week.topic}
        </Text>
      )}
      {!hideOutcomes &&
        week.outcomes.map((outcome, index) => <OutcomeText key={index} outcome={outcome} lines={lines} />)}
    </View>
  );
}
