import { t } from '@lingui/core/macro';

interface NameField {
  name: 'schoolName' | 'teacherName' | 'branch' | 'principalName';
  label: string;
}

/** What a school year holds for headings and signatures. */
export function nameFields(): NameField[] {
  return [
    { name: 'schoolName', label: t`School` },
    { name: 'teacherName', label: t`Teacher` },
    { name: 'branch', label: t`Branch` },
    { name: 'principalName', label: t`Principal` },
  ];
}
