import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { SearchDialog } from '@/components/dialogs/SearchDialog';
import { Field, FieldOpener } from '@/components/fields/Field';
import { FormText } from '@/components/fields/formFields';
import type { Option } from '@/components/fields/Select';
import { hasOutcome, outcomeKey, outcomeLabel, type PlanRow } from '@/features/plan/plan';
import { skillLabel, SKILLS } from '../library/skills';
import type { ScaleType } from '../scale';
import { LevelFields } from './LevelFields';
import { criterionSchema, type CriterionValues } from './scaleForm';

interface Props {
  criterion: CriterionValues;
  type: ScaleType;
  plan: PlanRow[];
  close: Close<CriterionValues>;
}

function outcomeOptions(plan: PlanRow[]): Option<string>[] {
  const firsts = plan.filter(
    (row) => hasOutcome(row) && plan.find((other) => outcomeKey(other) === outcomeKey(row)) === row,
  );
  return firsts.map((row) => ({ value: row.id, label: outcomeLabel(row) }));
}

export function CriterionDialog({ criterion, type, plan, close }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(criterionSchema), defaultValues: criterion });
  const { control, getValues, setValue } = form;
  const [outcomeId, skillCode] = useWatch({ control, name: ['outcomeId', 'skillCode'] });
  const outcome = plan.find(({ id }) => id === outcomeId);

  async function link(
    name: 'outcomeId' | 'skillCode',
    title: string,
    options: Option<string>[],
  ): Promise<void> {
    const picked = await openDialog<string | null>((done) => (
      <SearchDialog
        title={title}
        options={options}
        value={getValues(name)}
        allowsOwn={name === 'skillCode'}
        close={done}
      />
    ));
    if (picked !== undefined) setValue(name, picked);
  }

  return (
    <FormDialog
      title={t`Criterion`}
      icon="sliders"
      submitLabel={t`Done`}
      onSubmit={form.handleSubmit((values) => close(values))}
      onCancel={close}
    >
      <FormText control={control} name="title" label={t`Title`} multiline />
      <FormText
        control={control}
        name="groupTitle"
        label={t`Group`}
        hint={t`Criteria of one group share a heading on the sheet.`}
      />
      <Field
        label={t`Outcome`}
        hint={plan.some(hasOutcome) ? undefined : t`Outcomes come from the class's annual plan.`}
      >
        <FieldOpener
          label={t`Outcome`}
          text={outcome ? outcomeLabel(outcome) : t`None`}
          icon="search"
          onPress={() => link('outcomeId', t`Outcome`, outcomeOptions(plan))}
        />
      </Field>
      <Field label={t`Skill`}>
        <FieldOpener
          label={t`Skill`}
          text={skillCode ? skillLabel(skillCode) : t`None`}
          icon="search"
          onPress={() =>
            link(
              'skillCode',
              t`Skill`,
              SKILLS.map(({ code }) => ({ value: code, label: skillLabel(code) })),
            )
          }
        />
      </Field>
      <FormProvider {...form}>
        <LevelFields type={type} withDescriptors={type === 'rubric'} />
      </FormProvider>
    </FormDialog>
  );
}
