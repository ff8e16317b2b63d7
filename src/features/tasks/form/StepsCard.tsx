import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormText } from '@/components/fields/formFields';
import { hasRoom } from '@/components/hasRoom';
import { layout } from '@/components/layout';
import { LIMITS } from '@/config/limits';
import type { TaskDraft } from '../editTask';

export function StepsCard({ control }: { control: Control<TaskDraft> }): ReactElement {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps' });
  return (
    <Card title={t`Steps`} hint={t`Finishing the last step hands the work in.`}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} style={layout.tightRow}>
            <View style={layout.fill}>
              <FormText control={control} name={`steps.${index}.title`} label={t`Step ${number}`} hideLabel />
            </View>
            <IconButton
              icon="arrow-up"
              label={t`Move step ${number} up`}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="x"
              label={t`Remove step ${number}`}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      <Button
        label={t`Add step`}
        kind="plain"
        icon="plus"
        onPress={() => hasRoom(fields.length, LIMITS.taskSteps) && append({ title: '', origin: null })}
      />
    </Card>
  );
}
