import { Tabs } from "expo-router";
import TabBar from "@/components/shell/TabBar";
import { useAccount } from "@/contexts/AccountContext";
import { FrameContext } from "@/contexts/LayoutContext";

const TAB_FRAME = { hasTabBar: true };

export default function TabsLayout() {
  const { user } = useAccount().session;
  return (
    <FrameContext value={TAB_FRAME}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="jobs" />
        <Tabs.Screen name="sync" />
        <Tabs.Protected guard={user.role === "office"}>
          <Tabs.Screen name="office" />
        </Tabs.Protected>
      </Tabs>
    </FrameContext>
  );
}
