import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { FormText } from '@/components/fields/formFields';
import { hasRoom } from '@/components/hasRoom';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { LIMITS } from '@/config/limits';
import { space, TOUCH } from '@/theme/tokens';
import type { ScaleType } from '../scale';
import { type LevelValues, newLevel } from './scaleForm';

/** Edits the `levels` of the surrounding form. A checklist always has its two. */
export function LevelFields({
  type,
  withDescriptors,
}: {
  type: ScaleType;
  withDescriptors?: boolean;
}): ReactElement {
  const { control } = useFormContext<{ levels: LevelValues[] }>();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'levels' });
  const { errors } = useFormState({ control, name: 'levels' });
  const error = errors.levels?.root?.message ?? errors.levels?.message;
  const isFixed = type === 'checklist';

  return (
    <View style={styles.levels}>
      <View style={[styles.row, !isFixed && styles.heads]}>
        <Text variant="label" color="secondary" style={layout.fill}>{t`Level`}</Text>
        <Text variant="label" color="secondary" style={styles.points}>{t`Points`}</Text>
      </View>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} style={layout.tightStack}>
            <View style={styles.row}>
              <View style={layout.fill}>
                <FormText
                  control={control}
                  name={`levels.${index}.label`}
                  label={t`Level ${number}`}
                  hideLabel
                  style={styles.tight}
                />
              </View>
              <View style={styles.points}>
                <FormText
                  control={control}
                  name={`levels.${index}.points`}
                  label={t`Points of level ${number}`}
                  hideLabel
                  inputMode="decimal"
                  style={styles.tight}
                />
              </View>
              {!isFixed && (
                <>
                  <IconButton
                    icon="arrow-up"
                    label={t`Move level ${number} up`}
                    disabled={index === 0}
                    onPress={() => move(index, index - 1)}
                  />
                  <IconButton
                    icon="x"
                    label={t`Remove level ${number}`}
                    disabled={fields.length === 1}
                    onPress={() => remove(index)}
                  />
                </>
              )}
            </View>
            {withDescriptors && (
              <FormText
                control={control}
                name={`levels.${index}.description`}
                label={t`Descriptor of level ${number}`}
                hideLabel
                placeholder={t`What this level looks like`}
                multiline
              />
            )}
          </View>
        );
      })}
      {!!error && (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!isFixed && (
        <Button
          label={t`Add level`}
          kind="plain"
          icon="plus"
          onPress={() =>
            hasRoom(fields.length, LIMITS.levels) &&
            append(newLevel('', fields.length + 1), { focusName: `levels.${fields.length}.label` })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  levels: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  heads: { paddingRight: 2 * TOUCH },
  points: { width: 56, marginLeft: 6 },
  tight: { paddingHorizontal: space.sm },
});
