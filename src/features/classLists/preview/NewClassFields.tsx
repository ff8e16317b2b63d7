import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/fields/Select';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { classTitle } from '@/features/classes/classTitle';
import { gradeInName, gradeOptions } from '@/features/classes/grades';
import type { DraftProps } from './ListSummary';

/** The name and grade of a class that is about to be created. */
export function NewClassFields({ draft, review: { errors, existing }, onChange }: DraftProps): ReactElement {
  const title = existing && classTitle(existing);
  return (
    <>
      <View style={layout.topRow}>
        <View style={layout.fill}>
          <TextField
            label={t`Class name`}
            placeholder="7-A"
            value={draft.name}
            error={errors.name}
            onChangeText={(name) => onChange({ name, grade: gradeInName(name) ?? draft.grade })}
          />
        </View>
        <View style={layout.fill}>
          <Select
            label={t`Grade level`}
            options={gradeOptions()}
            value={draft.grade}
            error={errors.gradeLevel}
            onChange={(grade) => onChange({ grade })}
          />
        </View>
      </View>
      {!!title && (
        <Text
          variant="small"
          color="secondary"
        >{t`You already have ${title}, so its students will be updated.`}</Text>
      )}
    </>
  );
}
