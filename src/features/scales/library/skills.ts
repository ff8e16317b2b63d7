import { i18n } from '@lingui/core';
import NAMES from './skills.json';

export interface Skill {
  code: string;
  /** In the app's language. */
  readonly name: string;
}

/** The curriculum's skills, dispositions, values and literacies. */
export const SKILLS: Skill[] = Object.entries(NAMES).map(([code, { tr, en }]) => ({
  code,
  get name() {
    return i18n.locale === 'tr' ? tr : en;
  },
}));

const BY_CODE = new Map(SKILLS.map((skill) => [skill.code, skill]));

/** "SDB2.1 Communication" for a known code; a skill that the teacher typed stays as it is. */
export function skillLabel(codeOrOwnText: string): string {
  const skill = BY_CODE.get(codeOrOwnText);
  return skill ? `${skill.code} ${skill.name}` : codeOrOwnText;
}
