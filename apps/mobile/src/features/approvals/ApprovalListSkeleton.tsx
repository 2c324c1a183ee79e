import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { ApprovalCardBody } from './ApprovalCardBody.tsx';

function CardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonRows rowCount={1} />
      <ApprovalCardBody>
        <SkeletonBlock width="85%" height={12} />
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock height={52} />
      </ApprovalCardBody>
    </Card>
  );
}

export function ApprovalListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <CardSkeleton />
      <CardSkeleton />
    </Skeleton>
  );
}
