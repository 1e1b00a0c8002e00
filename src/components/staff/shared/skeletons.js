import { View } from "react-native";

import { Card, Skeleton, SkeletonGroup } from "@/components/ui";

export function RowListSkeleton({ rowCount = 4 }) {
  return (
    <SkeletonGroup>
      <Card className="gap-5">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/3" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-3 w-44" />
      <Skeleton className="h-6 w-full" />
      <Skeleton className="h-6 w-2/3" />
      <Card className="mt-2 gap-6">
        <Skeleton className="h-4 w-3/4" />
        <Skeleton className="h-4 w-1/2" />
      </Card>
      <View className="mt-2 flex-row gap-2.5">
        <Skeleton className="h-44 w-28" />
        <Skeleton className="h-44 w-28" />
      </View>
    </SkeletonGroup>
  );
}
