import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { type UseFieldArrayReturn, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { openDialog } from '@/components/dialogs/openDialog';
import { FormText } from '@/components/fields/formFields';
import { hasRoom } from '@/components/hasRoom';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { LIMITS } from '@/config/limits';
import type { PlanRow } from '@/features/plan/plan';
import { dotted } from '@/lib/text';
import { skillLabel } from '../library/skills';
import { CriterionDialog } from './CriterionDialog';
import {
  type CriterionValues,
  differsFromShared,
  levelsFor,
  newCriterion,
  type ScaleValues,
} from './scaleForm';

interface Props {
  criteria: UseFieldArrayReturn<ScaleValues, 'criteria'>;
  plan: PlanRow[];
  onReorder: () => void;
}

export function CriteriaCard({
  criteria: { fields, append, remove, update },
  plan,
  onReorder,
}: Props): ReactElement {
  const { control, getValues } = useFormContext<ScaleValues>();

  async function edit(index: number): Promise<void> {
    const { type, levels } = getValues();
    const current = getValues(`criteria.${index}`);
    const edited = await openDialog<CriterionValues>((close) => (
      <CriterionDialog
        criterion={{ ...current, levels: levelsFor(current, levels) }}
        type={type}
        plan={plan}
        close={close}
      />
    ));
    if (edited) update(index, { ...edited, hasOwnLevels: differsFromShared(edited.levels, levels) });
  }

  function add(): void {
    if (hasRoom(fields.length, LIMITS.criteria))
      append(newCriterion(fields.at(-1)?.groupTitle), { focusName: `criteria.${fields.length}.title` });
  }

  return (
    <Card
      title={t`Criteria`}
      aside={fields.length > 1 && <Button label={t`Reorder`} kind="plain" icon="move" onPress={onReorder} />}
    >
      {fields.map(({ id, groupTitle, outcomeId, skillCode, hasOwnLevels }, index) => {
        const number = index + 1;
        const outcome = plan.find((row) => row.id === outcomeId);
        const links = dotted(
          outcome && (outcome.outcomeCode || t`Outcome`),
          skillCode && skillLabel(skillCode),
          hasOwnLevels && t`Own levels`,
        );
        return (
          <View key={id} style={layout.tightStack}>
            {!!groupTitle && groupTitle !== fields[index - 1]?.groupTitle && (
              <Text variant="label" color="primary">
                {groupTitle}
              </Text>
            )}
            <View style={styles.row}>
              <View style={layout.fill}>
                <FormText
                  control={control}
                  name={`criteria.${index}.title`}
                  label={t`Criterion ${number}`}
                  placeholder={t`Criterion ${number}`}
                  hideLabel
                  hint={links}
                />
              </View>
              <IconButton
                icon="sliders"
                label={t`Details of criterion ${number}`}
                color="primary"
                onPress={() => edit(index)}
              />
              <IconButton
                icon="x"
                label={t`Remove criterion ${number}`}
                disabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        );
      })}
      <Button label={t`Add criterion`} kind="outlined" icon="plus" onPress={add} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start' } });
