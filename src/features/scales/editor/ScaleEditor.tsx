import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialogs/prompts';
import { Choices } from '@/components/fields/Choices';
import { FormText } from '@/components/fields/formFields';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { ReorderPage } from '@/components/ReorderPage';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import type { PlanRow } from '@/features/plan/plan';
import { toast } from '@/lib/toast';
import type { ScaleDraft, ScaleType } from '../scale';
import { scaleTypeName } from '../wording';
import { CriteriaCard } from './CriteriaCard';
import { LevelFields } from './LevelFields';
import { blankScale, scaleSchema, startingLevels, toDraft, toValues } from './scaleForm';

interface Props {
  scale: ScaleDraft | null;
  plan: PlanRow[];
  /** Tells whether it was saved. */
  onSave: (draft: ScaleDraft) => Promise<boolean>;
}

export function ScaleEditor({ scale, plan, onSave }: Props): ReactElement {
  const [defaultValues] = useState(() => (scale ? toValues(scale) : blankScale()));
  const form = useForm({ resolver: zodResolver(scaleSchema), defaultValues });
  const { control, getValues, reset } = form;
  const criteria = useFieldArray({ control, name: 'criteria' });
  const type = useWatch({ control, name: 'type' });
  const [isReordering, setReordering] = useState(false);
  const leave = useLeaveGuard(form.formState.isDirty);

  async function changeType(next: ScaleType): Promise<void> {
    if ((next === 'checklist') === (type === 'checklist'))
      return form.setValue('type', next, { shouldDirty: true });
    const values = getValues();
    const hasTypedLevels = values.criteria.some(({ levels }) => levels.length > 0);
    const message = t`A checklist has only Yes and No, so the levels and their descriptors start afresh.`;
    if (hasTypedLevels && !(await confirm({ title: t`Replace the levels?`, message, action: t`Replace` })))
      return;
    const parts = values.criteria.map((part) => ({ ...part, hasOwnLevels: false, levels: [] }));
    reset(
      { ...values, type: next, levels: startingLevels(next), criteria: parts },
      { keepDefaultValues: true },
    );
  }

  const save = form.handleSubmit(
    async (values) => {
      if (await onSave(toDraft(values))) leave();
    },
    () => toast(t`Correct the fields marked in red.`, 'warning'),
  );

  if (isReordering) {
    const parts = new Map(criteria.fields.map(({ id }, index) => [id, getValues(`criteria.${index}`)]));
    return (
      <ReorderPage
        items={[...parts].map(([id, { title }]) => ({ id, label: title }))}
        onChange={(items) => criteria.replace(items.flatMap(({ id }) => parts.get(id) ?? []))}
        onDone={() => setReordering(false)}
      />
    );
  }

  const hints = {
    checklist: t`Yes or No for each criterion.`,
    rating: t`One set of levels for all criteria.`,
    rubric: t`Each level has a descriptor, written in the criterion's details.`,
  };
  return (
    <FormProvider {...form}>
      <Page
        title={scale ? t`Edit scale` : t`New scale`}
        subtitle={t`Criteria, and the levels to mark them with`}
        footer={<Button label={t`Save`} icon="check" onPress={save} grow />}
      >
        <Card style={layout.stack}>
          <FormText control={control} name="name" label={t`Scale name`} />
          <Choices
            label={t`Type`}
            hint={hints[type]}
            value={type}
            onChange={changeType}
            options={scaleSchema.shape.type.options.map((value) => ({ value, label: scaleTypeName(value) }))}
          />
          <FormText control={control} name="maxScore" label={t`Full score`} inputMode="numeric" />
        </Card>
        <CriteriaCard criteria={criteria} plan={plan} onReorder={() => setReordering(true)} />
        <Card title={t`Levels`} hint={t`For all criteria. Adjust them for one criterion in its details.`}>
          <LevelFields type={type} />
        </Card>
      </Page>
    </FormProvider>
  );
}
