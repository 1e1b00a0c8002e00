import { Redirect, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import { MarkupEditor } from "@/components/markup/markup-editor";
import { FullScreenModalRoot } from "@/components/ui";
import { navigateToTab } from "@/lib/navigation";
import { selectScreenshots } from "@/lib/store/report-form-slice";

export default function MarkupScreen() {
  const { fileName } = useLocalSearchParams();
  const screenshot = useSelector((state) =>
    selectScreenshots(state).find((candidate) => candidate.fileName === fileName),
  );

  if (!screenshot) {
    return <Redirect href="/report" />;
  }
  return (
    <FullScreenModalRoot scheme="dark">
      <MarkupEditor screenshot={screenshot} onClose={() => navigateToTab("/report")} />
    </FullScreenModalRoot>
  );
}
