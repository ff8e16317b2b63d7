import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { PageBody } from '@/components/Page';
import { useClassId } from '@/features/classes/useClass';
import { EmptyPlan } from '../EmptyPlan';
import { EstimateNotice } from '../EstimateNotice';
import { usePlan } from '../usePlan';
import { WeekList } from './WeekList';

export function PlanTab(): ReactElement {
  const classId = useClassId();
  return (
    <Loaded query={usePlan(classId)} as="body">
      {(plan) =>
        plan.rows.length > 0 ? (
          <WeekList {...plan} />
        ) : (
          <PageBody>
            <EmptyPlan classId={classId} />
            <EstimateNotice calendar={plan.schoolClass.year} />
          </PageBody>
        )
      }
    </Loaded>
  );
}
