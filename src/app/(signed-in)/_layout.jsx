import { Stack } from "expo-router";
import RunningStrip from "@/components/times/RunningStrip";
import { FrameContext } from "@/contexts/LayoutContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useMissingPdfs } from "@/hooks/report/useMissingPdfs";
import { useTheme } from "@/styles/theme";

export { default as ErrorBoundary } from "@/components/shell/CrashScreen";

export const unstable_settings = { anchor: "(tabs)" };

const JOB_FRAME = { strip: <RunningStrip /> };

function renderScreenLayout({ route, children }) {
  const showsTimer = route.name.startsWith("jobs/") || route.name.startsWith("orders/");
  return showsTimer ? <FrameContext value={JOB_FRAME}>{children}</FrameContext> : children;
}

function Screens() {
  const { colors } = useTheme();
  useMissingPdfs();
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
    />
  );
}

export default function SignedInLayout() {
  return useWorkspace() && <Screens />;
}
