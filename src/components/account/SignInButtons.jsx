import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import KeyboardButton from "@/components/ui/KeyboardButton";
import NoticeBar from "@/components/ui/NoticeBar";
import { useLayout } from "@/contexts/LayoutContext";
import { useCurrentNotice } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";

export default function SignInButtons({ onSignIn }) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  const notice = useCurrentNotice();
  const isFocused = useIsFocused();

  return (
    <View className="gap-2">
      {isFocused && notice && <NoticeBar notice={notice} />}
      <View className={isCramped ? "gap-2" : "flex-row gap-2"}>
        <Button kind="main" label={t("account.signIn")} onPress={onSignIn} style={!isCramped && { flex: 1 }} />
        <KeyboardButton />
      </View>
    </View>
  );
}
