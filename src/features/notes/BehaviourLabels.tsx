import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/fields/Choices';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/layout';
import { LIMITS } from '@/config/limits';
import { tidyLine } from '@/lib/text';
import type { Behaviour } from './repository';
import { behaviourKindName, usualBehaviours } from './wording';

const KINDS = ['positive', 'development'] as const;

/** One-tap labels, and a field for the teacher's own. */
export function BehaviourLabels({
  onPick,
}: {
  onPick: (behaviour: Behaviour) => Promise<unknown>;
}): ReactElement {
  const [own, setOwn] = useState('');
  const typed = tidyLine(own);
  return (
    <View style={layout.stack}>
      {KINDS.map((kind) => (
        <Field key={kind} label={behaviourKindName(kind)}>
          <View style={layout.wrap}>
            {usualBehaviours(kind).map((label) => (
              <Chip
                key={label}
                role="button"
                label={label}
                tone={kind === 'positive' ? 'success' : 'warning'}
                selected
                onPress={() => onPick({ kind, label })}
              />
            ))}
          </View>
        </Field>
      ))}
      <TextField label={t`In your own words`} value={own} onChangeText={setOwn} maxLength={LIMITS.title} />
      {!!typed && (
        <View style={layout.wrap}>
          {KINDS.map((kind) => (
            <Button
              key={kind}
              label={behaviourKindName(kind)}
              kind="outlined"
              icon="plus"
              onPress={async () => (await onPick({ kind, label: typed })) && setOwn('')}
              grow
            />
          ))}
        </View>
      )}
    </View>
  );
}
