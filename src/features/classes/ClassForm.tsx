import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormSelect, FormText } from '@/components/fields/formFields';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { firstYearOf, yearStartingIn } from '@/features/schoolYear/calendar';
import { classSchema } from './classSchema';
import { gradeInName, gradeOptions } from './grades';
import type { ClassFields } from './repository';

type Leave = ReturnType<typeof useLeaveGuard>;

interface Props {
  title: string;
  initial: Omit<ClassFields, 'gradeLevel'> & { gradeLevel?: number };
  onSave: (fields: ClassFields, leave: Leave) => Promise<void>;
  renderExtra?: (leave: Leave) => ReactNode;
}

export function ClassForm({ title, initial, onSave, renderExtra }: Props): ReactElement {
  const { control, handleSubmit, formState, resetField, getFieldState } = useForm<ClassFields>({
    resolver: zodResolver(classSchema),
    defaultValues: initial,
  });
  const leave = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const typedGrade = gradeInName(useWatch({ control, name: 'name' }));
  const isNew = initial.gradeLevel === undefined;

  // A new class's grade follows its name until the teacher chooses one.
  useEffect(() => {
    if (isNew && typedGrade && !getFieldState('gradeLevel').isDirty)
      resetField('gradeLevel', { defaultValue: typedGrade });
  }, [isNew, typedGrade, getFieldState, resetField]);

  const years = [-1, 0, 1].map((offset) => yearStartingIn(firstYearOf(initial.schoolYear) + offset));
  const save = handleSubmit((fields) => onSave(fields, leave));

  return (
    <Page
      title={title}
      subtitle={t`One class for each subject that you teach it`}
      footer={<Button label={t`Save`} icon="check" onPress={save} grow />}
    >
      <Card style={layout.stack}>
        <FormText
          control={control}
          name="name"
          label={t`Class name`}
          placeholder={t`For example 7-A`}
          autoFocus={isNew}
        />
        <FormText
          control={control}
          name="subject"
          label={t`Subject`}
          placeholder={t`For example Science`}
          autoCapitalize="words"
        />
        <FormSelect control={control} name="gradeLevel" label={t`Grade level`} options={gradeOptions()} />
        <FormSelect
          control={control}
          name="schoolYear"
          label={t`School year`}
          options={years.map((value) => ({ value, label: value }))}
        />
      </Card>
      {renderExtra?.(leave)}
    </Page>
  );
}
