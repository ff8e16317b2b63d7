import { plural, t } from '@lingui/core/macro';
import { dotted } from '@/lib/text';
import type { Scale, ScaleDraft, ScaleType } from './scale';
import { countAssessed, type Marks } from './score';

export function scaleTypeName(type: ScaleType): string {
  return { checklist: t`Checklist`, rating: t`Rating`, rubric: t`Rubric` }[type];
}

export function scaleOutline({ type, criteria }: ScaleDraft): string {
  const count = criteria.length;
  return dotted(scaleTypeName(type), plural(count, { one: '# criterion', other: '# criteria' }));
}

/** "2/4" while only some criteria are assessed; otherwise empty. */
export function partLabel(scale: Scale, marks: Marks): string {
  const [assessed, all] = [countAssessed(scale, marks), scale.criteria.length];
  return assessed > 0 && assessed < all ? `${assessed}/${all}` : '';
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
