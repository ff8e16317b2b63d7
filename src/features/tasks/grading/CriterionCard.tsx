import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Choices } from '@/components/fields/Choices';
import { layout } from '@/components/layout';
import { levelSign, levelSwatch } from '@/features/scales/levelLook';
import { LevelRow } from '@/features/scales/LevelRow';
import type { Criterion } from '@/features/scales/scale';

interface Props {
  criterion: Criterion;
  levelId: string | undefined;
  onChange: (levelId: string | null) => void;
}

/** A second tap on the chosen level clears it. */
export function CriterionCard({
  criterion: { title, groupTitle, levels },
  levelId,
  onChange,
}: Props): ReactElement {
  const toggle = (id: string): void => onChange(id === levelId ? null : id);
  return (
    <Card title={title} hint={groupTitle ?? ''}>
      {levels.some(({ description }) => description) ? (
        <View role="radiogroup" aria-label={title} style={layout.tightStack}>
          {levels.map((level) => (
            <LevelRow
              key={level.id}
              sign={levelSign(level, levels)}
              swatch={levelSwatch(level, levels)}
              label={level.label}
              description={level.description}
              selected={level.id === levelId}
              onPress={() => toggle(level.id)}
            />
          ))}
        </View>
      ) : (
        <Choices
          label={title}
          hideLabel
          options={levels.map(({ id, label }) => ({ value: id, label }))}
          value={levelId}
          onChange={toggle}
        />
      )}
    </Card>
  );
}
