import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { type DialogHeading, InfoDialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { LevelRow } from '@/features/scales/LevelRow';
import { skillLabel } from '@/features/scales/library/skills';
import type { Criterion } from '@/features/scales/scale';
import { fullName, type Student } from '@/features/students/student';
import { openProfile } from '@/features/students/StudentLink';
import { numberLabel } from '@/features/students/StudentName';
import { dotted } from '@/lib/text';
import { type Brush, brushesOf } from './brushes';

type Picked = Promise<Brush | undefined>;

function pickBrush(
  heading: DialogHeading,
  prompt: string,
  criteria: Criterion[],
  renderExtra?: (close: Close) => ReactNode,
): Picked {
  return openDialog<Brush>((close) => (
    <InfoDialog {...heading} onClose={close}>
      <View style={layout.tightStack}>
        <Text variant="label" color="primary">
          {prompt}
        </Text>
        {brushesOf(criteria).map((brush) => (
          <LevelRow key={brush.label} {...brush} onPress={() => close(brush)} />
        ))}
      </View>
      {renderExtra?.(close)}
    </InfoDialog>
  ));
}

/** Shows a criterion in full, with its levels to give to everyone. */
export function pickForCriterion(criterion: Criterion): Picked {
  const { title, groupTitle, skillCode } = criterion;
  return pickBrush(
    { title, message: dotted(groupTitle, skillCode && skillLabel(skillCode)), icon: 'check-square' },
    t`Apply to all`,
    [criterion],
  );
}

export function pickForStudent(student: Student, criteria: Criterion[]): Picked {
  return pickBrush(
    { title: fullName(student), message: numberLabel(student), icon: 'user' },
    t`Apply to every criterion`,
    criteria,
    (close) => (
      <Button
        label={t`Open profile`}
        kind="outlined"
        icon="user"
        onPress={() => {
          close();
          openProfile(student.id);
        }}
      />
    ),
  );
}

export function pickForGrid(criteria: Criterion[]): Picked {
  return pickBrush(
    { title: t`Apply to all`, icon: 'grid' },
    t`For every student, on every criterion`,
    criteria,
  );
}
