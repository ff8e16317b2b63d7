import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '@/components/fields/Select';
import { layout } from '@/components/layout';
import { RowNumber } from '@/components/Table';
import { Text } from '@/components/Text';
import { dotted } from '@/lib/text';
import { fullName, type Student, type StudentFields } from './student';

export function numberLabel({ schoolNo }: StudentFields): string {
  return schoolNo && t`No. ${schoolNo}`;
}

export function studentOptions(students: Student[]): Option<string>[] {
  return students.map((student) => ({
    value: student.id,
    label: fullName(student),
    hint: numberLabel(student),
  }));
}

interface Props {
  student: StudentFields;
  /** Shown in a circle before the name. */
  position?: number | string;
  /** Follows the school number. */
  detail?: string;
}

/** The start of a student's row in any table. */
export function StudentName({ student, position, detail }: Props): ReactElement {
  const caption = dotted(numberLabel(student), detail);
  return (
    <>
      {position !== undefined && <RowNumber value={position} />}
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {fullName(student)}
        </Text>
        {!!caption && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}
