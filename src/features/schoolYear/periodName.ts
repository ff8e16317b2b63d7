import { t } from '@lingui/core/macro';
import type { Period } from './calendar';

export function periodName(period: Period): string {
  return period === 'year' ? t`Whole year` : t`Term ${period}`;
}
