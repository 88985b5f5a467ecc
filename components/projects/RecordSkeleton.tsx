import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";

/** The shape of a project, a contract, a tender or a bill: a figure over lines of values. */
export function RecordSkeleton({ hasHeading = true }: { hasHeading?: boolean }) {
  return (
    <SkeletonGroup>
      {hasHeading && <Skeleton width="65%" height={28} />}
      {hasHeading && <Skeleton width="45%" height={12} />}
      <Card>
        <Skeleton width="50%" height={36} />
        <Skeleton height={8} />
        <Skeleton width="70%" height={12} />
      </Card>
      <Skeleton width="35%" height={18} />
      <Card>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={20} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}
