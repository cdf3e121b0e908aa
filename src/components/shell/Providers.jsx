import { PaperProvider } from "react-native-paper";
import { AccountProvider, useAccount } from "@/contexts/AccountContext";
import { WordingProvider } from "@/contexts/WordingContext";
import { WorkspaceProvider } from "@/contexts/WorkspaceContext";
import { useTheme } from "@/styles/theme";
import Surface from "./Surface";

function AccountWording({ children }) {
  return <WordingProvider language={useAccount().language}>{children}</WordingProvider>;
}

/** Paper comes last because sheets are drawn where its provider stands, and need all the others. */
export default function Providers({ children }) {
  const { paper } = useTheme();
  return (
    <Surface>
      <AccountProvider>
        <AccountWording>
          <WorkspaceProvider>
            <PaperProvider theme={paper}>{children}</PaperProvider>
          </WorkspaceProvider>
        </AccountWording>
      </AccountProvider>
    </Surface>
  );
}
