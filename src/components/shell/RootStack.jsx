import { Stack } from "expo-router";
import { View } from "react-native";
import Question from "@/components/ui/Question";
import { useAccount } from "@/contexts/AccountContext";
import { useNoticeExpiry } from "@/contexts/NoticeContext";
import { useOverlays } from "@/contexts/OverlayContext";

function UnderOverlays({ children }) {
  useNoticeExpiry();
  return (
    <View className="flex-1" collapsable={false} aria-hidden={useOverlays().openCount > 0}>
      {children}
    </View>
  );
}

export default function RootStack() {
  const isSignedIn = Boolean(useAccount().session);
  return (
    <UnderOverlays>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <Question />
    </UnderOverlays>
  );
}
