import { useLocalSearchParams } from "expo-router";
import CodeForm from "@/components/account/CodeForm";

export default function CodeRoute() {
  const { login, requested } = useLocalSearchParams();
  return <CodeForm login={login} wasJustRequested={Boolean(requested)} />;
}
