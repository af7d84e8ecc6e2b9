import { clsx } from 'clsx';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';

const SECTION_ROW_COUNTS = [4, 3, 2];

function RowSkeleton({ index }: { index: number }) {
  return (
    <View className="h-11 flex-row items-center gap-2.5 px-3.5">
      <Skeleton className="h-6 w-6 rounded-full" />
      <View className="flex-1">
        <Skeleton className={clsx('h-3.5 rounded-full', index % 2 === 0 ? 'w-2/5' : 'w-3/5')} />
      </View>
      <Skeleton className="h-6 w-10 rounded-badge" />
    </View>
  );
}

export function ListSkeleton() {
  return (
    <SkeletonGroup label="Loading your list" className="px-5">
      <Skeleton className="mb-1 h-12 rounded-input" />
      {SECTION_ROW_COUNTS.map((rowCount, sectionIndex) => (
        <View key={sectionIndex}>
          <Skeleton className="mb-2 ml-1 mt-4 h-3 w-20 rounded-full" />
          <View className="rounded-card bg-surface">
            {Array.from({ length: rowCount }, (_, index) => (
              <RowSkeleton key={index} index={index} />
            ))}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
