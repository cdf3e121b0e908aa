import { useLocalSearchParams } from "expo-router";
import ActivityTypeForm from "@/components/office/company/ActivityTypeForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useDirectoryEntry } from "@/hooks/useDirectoryEntry";

export default function ActivityTypeRoute() {
  const { t } = useWording();
  const { activityTypeId } = useLocalSearchParams();
  return (
    <LoadedScreen
      query={useDirectoryEntry("/office/activity-types", activityTypeId, {})}
      title={t("directory.edit.activityType")}
    >
      {(activityType) => <ActivityTypeForm activityType={activityType} />}
    </LoadedScreen>
  );
}
