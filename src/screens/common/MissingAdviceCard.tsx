import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { SkeletonCards } from '../../components/base/Skeleton';
import { useMissingAdvice } from './useMissingAdvice';

/** Rendered when there is no advice: skeleton cards while loading, or else the cause and a recovery action. */
export function MissingAdviceCard({ skeletonHeights }: { skeletonHeights: number[] }) {
  const missingAdvice = useMissingAdvice();
  if (!missingAdvice) return <SkeletonCards bodyHeights={skeletonHeights} />;
  const { action, ...message } = missingAdvice;
  return (
    <EmptyState {...message} tone="neutral">
      <Button {...action} />
    </EmptyState>
  );
}
