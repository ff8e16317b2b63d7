import { plural, t } from '@lingui/core/macro';
import { dotted } from '@/lib/text';
import type { ScaleDraft, ScaleType } from './scale';

export function scaleTypeName(type: ScaleType): string {
  return { checklist: t`Checklist`, rating: t`Rating`, rubric: t`Rubric` }[type];
}

export function scaleOutline({ type, criteria }: ScaleDraft): string {
  const count = criteria.length;
  return dotted(scaleTypeName(type), plural(count, { one: '# criterion', other: '# criteria' }));
}

export function usualLevels(type: ScaleType): { label: string; points: number }[] {
  if (type === 'checklist')
    return [
      { label: t`Yes`, points: 1 },
      { label: t`No`, points: 0 },
    ];
  return [t`Needs work`, t`Adequate`, t`Good`, t`Very good`].map((label, index) => ({
    label,
    points: index + 1,
  }));
}
