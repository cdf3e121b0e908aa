import { useIsFocused } from "@react-navigation/native";
import { use } from "react";
import { View } from "react-native";
import { useCurrentNotice } from "@/contexts/NoticeContext";
import { useLayout } from "@/contexts/LayoutContext";
import { useStore } from "@/hooks/useStore";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Column from "./Column";
import KeyboardButton from "./KeyboardButton";
import NoticeBar from "./NoticeBar";
import { ScreenInputsContext } from "./screenInputs";

/** What stays within thumb's reach: the last notice, the main button, the keyboard button and other actions. */
export default function Footer({ mainAction, otherActions }) {
  const { isPane, isCramped } = useLayout();
  const hasInputs = useStore(use(ScreenInputsContext).store).inputs.length > 0;
  const currentNotice = useCurrentNotice();
  const notice = useIsFocused() ? currentNotice : null;
  const hasFirstRow = Boolean(mainAction) || hasInputs;
  if (!notice && !hasFirstRow && otherActions.length === 0) return null;

  return (
    <View className="border-t border-divider bg-card">
      <Column className="gap-2 px-4 py-2.5">
        {notice && <NoticeBar notice={notice} />}
        {isPane ? (
          <View className="flex-row flex-wrap justify-end gap-2">
            {hasInputs && <KeyboardButton />}
            <View className="grow" />
            {otherActions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            {mainAction && <Button kind="main" style={{ minWidth: 220 }} {...mainAction} />}
          </View>
        ) : (
          <>
            {hasFirstRow && (
              <View className={isCramped ? "gap-2" : "flex-row justify-end gap-2"}>
                {mainAction && <Button kind="main" style={!isCramped && { flex: 1 }} {...mainAction} />}
                {hasInputs && <KeyboardButton />}
              </View>
            )}
            {otherActions.length > 0 && <ButtonRow actions={otherActions} />}
          </>
        )}
      </Column>
    </View>
  );
}
