import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { pickMany } from '@/components/dialogs/pickers';
import { Field, FieldOpener } from '@/components/fields/Field';
import { FormChoices, FormDate, FormText } from '@/components/fields/formFields';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useClassTitle } from '@/features/classes/useClass';
import type { ScaleHead } from '@/features/scales/repository';
import { useScaleActions } from '@/features/scales/useScaleActions';
import type { Student } from '@/features/students/student';
import { studentOptions } from '@/features/students/StudentName';
import type { TaskDraft } from '../editTask';
import { taskKindName } from '../wording';
import { StepsCard } from './StepsCard';
import { taskSchema } from './taskSchema';

interface Props {
  title: string;
  classId: string;
  initial: TaskDraft;
  students: Student[];
  scales: ScaleHead[];
  onSave: (draft: TaskDraft, leave: ReturnType<typeof useLeaveGuard>) => Promise<void>;
}

export function TaskForm({ title, classId, initial, students, scales, onSave }: Props): ReactElement {
  const { control, handleSubmit, setValue, formState } = useForm<TaskDraft>({
    resolver: zodResolver(taskSchema),
    defaultValues: initial,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const [scaleId, studentIds] = useWatch({ control, name: ['scaleId', 'studentIds'] });
  const link = (id: string | null): void => setValue('scaleId', id, { shouldDirty: true });
  const { pick } = useScaleActions(classId, link);
  const [chosen, all] = [studentIds.length, students.length];

  async function chooseStudents(): Promise<void> {
    const picked = await pickMany({
      title: t`Students`,
      icon: 'users',
      action: t`Done`,
      options: studentOptions(students),
      ticked: studentIds,
    });
    if (picked) setValue('studentIds', picked, { shouldDirty: true });
  }

  return (
    <Page
      title={title}
      subtitle={useClassTitle(classId)}
      footer={
        <Button label={t`Save`} icon="check" onPress={handleSubmit((draft) => onSave(draft, leave))} grow />
      }
    >
      <Card style={layout.stack}>
        <FormChoices
          control={control}
          name="kind"
          label={t`Type`}
          options={taskSchema.shape.kind.options.map((value) => ({ value, label: taskKindName(value) }))}
        />
        <FormText control={control} name="title" label={t`Title`} />
        <FormDate control={control} name="assignedOn" label={t`Given on`} />
        <FormDate control={control} name="dueOn" label={t`Due date`} />
        <Field label={t`Students`}>
          <FieldOpener
            label={t`Students`}
            text={chosen === all ? t`Whole class` : t`${chosen} of ${all} students`}
            icon="users"
            onPress={chooseStudents}
          />
        </Field>
        <Field label={t`Rubric`}>
          <View style={layout.tightRow}>
            <View style={layout.fill}>
              <FieldOpener
                label={t`Rubric`}
                text={scales.find(({ id }) => id === scaleId)?.name ?? t`No rubric: scored from 0 to 100`}
                icon="chevron-down"
                onPress={() => pick(scaleId)}
              />
            </View>
            {scaleId !== null && (
              <IconButton icon="x" label={t`Unlink the rubric`} onPress={() => link(null)} />
            )}
          </View>
        </Field>
      </Card>
      <StepsCard control={control} />
    </Page>
  );
}
