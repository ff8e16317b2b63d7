import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { fullName, type StudentFields } from '@/features/students/student';
import { useLayout } from '@/hooks/useLayout';
import { type ColorName, space } from '@/theme/tokens';
import type { Match } from '../compare';
import type { Problem } from '../problems';
import type { ListRow } from '../reading/listRows';

interface Props {
  row: ListRow;
  position: number;
  match: Match;
  problem?: Problem;
  onChange: (row: ListRow) => void;
  onDrop: (row: ListRow) => void;
}

const MIN_NAME_WIDTH = 88;
const CHARACTER_WIDTH = 9.5;
const FIELD_PADDING = 14;

/** Two names that do not fit side by side wrap onto two lines. */
const estimateFieldWidth = (name: string): number =>
  Math.max(MIN_NAME_WIDTH, name.length * CHARACTER_WIDTH + FIELD_PADDING);

const withNumber = (person: StudentFields): string => `${person.schoolNo} ${fullName(person)}`.trim();

function describeMatch({ status, student, fields }: Match, isByName: boolean): [string, ColorName] {
  if (!student) return [t`New`, 'success'];
  const known = withNumber(student);
  if (status === 'unsure') return [t`The class already has ${known}. Is this the same child?`, 'warning'];
  if (status === 'returning') return [t`Returns to the class`, 'primary'];
  if (status === 'unchanged') return [isByName ? t`Matched by name to ${known}` : t`Unchanged`, 'muted'];
  const [before = '', after = ''] = [student, fields].map(
    student.schoolNo === fields.schoolNo ? fullName : withNumber,
  );
  return [t`Updated: ${before} → ${after}`, 'primary'];
}

function PreviewRowView({ row, position, match, problem, onChange, onDrop }: Props): ReactElement {
  const { textScale } = useLayout();
  const { student, status } = match;
  // Only one of the two has a number, so the name alone joined them.
  const isByName = !!student && !student.schoolNo !== !row.schoolNo;
  const [note, color] = problem ? [problem.reason, 'danger' as const] : describeMatch(match, isByName);

  const field = (name: keyof StudentFields, label: string, placeholder: string): ReactElement => (
    <TextField
      hideLabel
      label={label}
      placeholder={placeholder}
      value={row[name]}
      onChangeText={(text) =>
        onChange({ ...row, [name]: text, isSplitGuessed: false, isSameAs: undefined, doubt: undefined })
      }
      inputMode={name === 'schoolNo' ? 'numeric' : 'text'}
      autoCapitalize="words"
      autoCorrect={false}
      style={styles.input}
    />
  );
  const answer = (label: string, isSame: boolean): ReactElement => (
    <Button
      label={label}
      kind="neutral"
      onPress={() => student && onChange({ ...row, isSameAs: { ...row.isSameAs, [student.id]: isSame } })}
      grow
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <View style={{ width: 52 * textScale }}>{field('schoolNo', t`Number, row ${position}`, t`No.`)}</View>
        <View style={styles.names}>
          <View style={[styles.name, { flexBasis: estimateFieldWidth(row.firstName) * textScale }]}>
            {field('firstName', t`First name, row ${position}`, t`First name`)}
          </View>
          <View style={[styles.name, { flexBasis: estimateFieldWidth(row.lastName) * textScale }]}>
            {field('lastName', t`Last name, row ${position}`, t`Last name`)}
          </View>
        </View>
        <View style={styles.drop}>
          <IconButton icon="x" label={t`Drop row ${position}`} onPress={() => onDrop(row)} />
        </View>
      </View>
      <Text variant={problem || status === 'unsure' ? 'label' : 'tag'} color={color}>
        {note}
      </Text>
      {problem?.isDoubt && (
        <Button
          label={t`Keep as it is`}
          kind="neutral"
          onPress={() => onChange({ ...row, isChecked: true })}
        />
      )}
      {!problem && (status === 'unsure' || isByName) && (
        <View style={layout.wrap}>
          {status === 'unsure' && answer(t`Same child`, true)}
          {answer(t`Another child`, false)}
        </View>
      )}
    </View>
  );
}

/** Each keystroke recomputes every row's `match` and `problem`, so props compare by value. Handlers must be stable. */
export const PreviewRow = memo(
  PreviewRowView,
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 6 },
  fields: { flexDirection: 'row', gap: space.xs },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  input: { paddingHorizontal: 6 },
  drop: { marginLeft: -space.xs, marginRight: -space.sm },
});
