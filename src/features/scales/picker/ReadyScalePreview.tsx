import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormDialog } from '@/components/dialogs/Dialog';
import type { Close } from '@/components/dialogs/openDialog';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import type { ReadyScale } from '../library/readyScales';
import type { LevelDraft } from '../scale';

const levelName = ({ label, points }: LevelDraft): string => `${label} (${formatNumber(points)})`;

export function ReadyScalePreview({
  scale: { draft, summary },
  close,
}: {
  scale: ReadyScale;
  close: Close<true>;
}): ReactElement {
  return (
    <FormDialog
      title={draft.name}
      message={summary}
      icon="book-open"
      submitLabel={t`Use this scale`}
      onSubmit={() => close(true)}
      onCancel={close}
    >
      <Text variant="label" color="secondary">
        {dotted(...(draft.criteria[0]?.levels.map(levelName) ?? []))}
      </Text>
      {draft.criteria.map(({ title, groupTitle, levels }, index) => (
        <View key={title}>
          {!!groupTitle && groupTitle !== draft.criteria[index - 1]?.groupTitle && (
            <Text variant="label" color="primary">
              {groupTitle}
            </Text>
          )}
          <Text variant={draft.type === 'rubric' ? 'strong' : 'small'}>{`${index + 1}. ${title}`}</Text>
          {levels.map(
            (level) =>
              !!level.description && (
                <Text
                  key={level.label}
                  variant="small"
                  color="secondary"
                >{`${level.label}: ${level.description}`}</Text>
              ),
          )}
        </View>
      ))}
    </FormDialog>
  );
}
