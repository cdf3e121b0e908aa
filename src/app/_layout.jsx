import CrashScreen from "@/components/shell/CrashScreen";
import Providers from "@/components/shell/Providers";
import RootStack from "@/components/shell/RootStack";
import Surface from "@/components/shell/Surface";
import { WordingProvider } from "@/contexts/WordingContext";

export function ErrorBoundary(props) {
  return (
    <Surface>
      <WordingProvider>
        <CrashScreen {...props} />
      </WordingProvider>
    </Surface>
  );
}

export default function RootLayout() {
  return (
    <Providers>
      <RootStack />
    </Providers>
  );
}
