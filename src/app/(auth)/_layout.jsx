import { Stack } from "expo-router";
import { useAccount } from "@/contexts/AccountContext";

export const unstable_settings = { anchor: "sign-in" };

export default function AuthLayout() {
  const { serverAddress } = useAccount();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
      <Stack.Protected guard={Boolean(serverAddress)}>
        <Stack.Screen name="code" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
