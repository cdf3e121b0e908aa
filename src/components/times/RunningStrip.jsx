import { leadingTimer } from "@voltdocket/domain/day";
import { minutesBetween } from "@voltdocket/domain/times";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useRunningTimers } from "@/hooks/times/useDay";
import { useNow } from "@/hooks/useNow";
import { TIME_ICONS } from "./TimerButtons";

/** Keeps the running timer in sight on a job's screens, and names its job if that is another one. */
export default function RunningStrip() {
  const { t, format } = useWording();
  const { jobId } = useLocalSearchParams();
  const now = useNow();
  const timer = leadingTimer(useRunningTimers().data ?? []);
  if (!timer) return null;

  const parts = [t(`times.types.${timer.type}`), format.duration(minutesBetween(timer.start, now))];
  if (timer.job && timer.jobId !== jobId) parts.push(timer.job.title);
  return (
    <View className="flex-row items-center justify-center gap-2 bg-accent px-4 py-1">
      <Icon name={TIME_ICONS[timer.type]} size={20} color="onAccent" />
      <Text variant="label" color="onAccent">
        {parts.join(" · ")}
      </Text>
    </View>
  );
}
