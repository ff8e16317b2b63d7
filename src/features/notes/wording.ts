import { t } from '@lingui/core/macro';
import type { Behaviour, Note } from './repository';

export const NOTE_KINDS = ['development', 'parent', 'guidance'] as const;

export function noteKindName(kind: Note['kind']): string {
  return { development: t`Development`, parent: t`Parent meeting`, guidance: t`Guidance` }[kind];
}

export function behaviourKindName(kind: Behaviour['kind']): string {
  return kind === 'positive' ? t`Positive` : t`To develop`;
}

export function usualBehaviours(kind: Behaviour['kind']): string[] {
  return kind === 'positive'
    ? [
        t`Came prepared`,
        t`Helped a friend`,
        t`Took responsibility`,
        t`Asked a good question`,
        t`Worked hard`,
        t`Showed respect`,
      ]
    : [t`Came unprepared`, t`Homework missing`, t`Disturbed the lesson`, t`Lost focus`];
}
