import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { LinkRow } from '@/components/rows';
import { classTitle } from '@/features/classes/classTitle';
import { isPrimary } from '@/features/classes/grades';
import { type ClassRecord, loadRecord } from '@/features/reports/classRecord';
import { summarise, usualLevel } from '@/features/reports/summary';
import type { Period } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { leftLabel, openProfile } from '@/features/students/StudentLink';
import { useRead } from '@/hooks/useRead';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import type { Enrolment } from './profile';

interface Props {
  enrolments: Enrolment[];
  schoolYear: string;
  period: Period;
}

/** The child's scores by subject. A class of another year, or one that they left, shows its whole year. */
export function OtherClassesCard({ enrolments, schoolYear, period }: Props): ReactElement {
  const query = useRead(['otherClasses', enrolments.map(({ student }) => student.id)], async (db) => {
    const loaded: (Enrolment & { record: ClassRecord })[] = [];
    for (const entry of enrolments)
      loaded.push({ ...entry, record: await loadRecord(db, entry.schoolClass, entry.student) });
    return loaded;
  });

  return (
    <Card title={t`Other classes`}>
      <Loaded query={query}>
        {(entries) =>
          entries.map(({ student, schoolClass, record }) => {
            const isCurrent = student.active && schoolClass.schoolYear === schoolYear;
            const summary = summarise(record, isCurrent ? period : 'year');
            const level =
              isPrimary(schoolClass.gradeLevel) && summary.rows[0] && usualLevel(summary, summary.rows[0]);
            const hint = dotted(
              level,
              `${t`Average`} ${formatNumber(summary.average)}`,
              isCurrent ? periodName(period) : schoolClass.schoolYear,
              leftLabel(student),
            );
            return (
              <LinkRow
                key={student.id}
                icon="book"
                label={classTitle(schoolClass)}
                hint={hint}
                onPress={() => openProfile(student.id)}
              />
            );
          })
        }
      </Loaded>
    </Card>
  );
}
