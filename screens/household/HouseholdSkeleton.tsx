import { View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../components';
import { INVITE_CODE_LENGTH } from '../../domain';

const MEMBER_ROW_COUNT = 2;

export function HouseholdSkeleton() {
  return (
    <SkeletonGroup label="Loading your household" className="gap-5">
      <View className="gap-2 py-1">
        <Skeleton className="h-6 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-1/4 rounded-full" />
      </View>
      <Card className="gap-3.5 p-4">
        <Skeleton className="my-1 h-4 w-1/3 rounded-full" />
        <View className="flex-row gap-1.5">
          {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
            <Skeleton key={index} className="h-[60px] flex-1 rounded-input" />
          ))}
        </View>
        <View className="flex-row gap-2.5">
          <Skeleton className="h-11 flex-1 rounded-full" />
          <Skeleton className="h-11 flex-1 rounded-full" />
        </View>
      </Card>
      <Card className="gap-5 p-3.5">
        {Array.from({ length: MEMBER_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
