import { useDeferredValue, useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { goBack } from "@/components/ui/goBack";
import Loaded from "@/components/ui/Loaded";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import { useWording } from "@/contexts/WordingContext";
import { MAX_QUERY_LENGTH } from "@/database/catalogue/search/search";
import { useCatalogueSummary, useFindScanned } from "@/hooks/material/useCatalogue";
import { useRecordedLabels } from "@/hooks/material/useRecordedLabels";
import { useShowProblem } from "@/hooks/useShowProblem";
import ArticleSheet from "./ArticleSheet";
import PickerLists from "./PickerLists";
import SetSheet from "./SetSheet";
import UnlistedForm from "./UnlistedForm";

/**
 * The screen on which material is chosen, for a job or an order. It stays open until `onDone`.
 *
 * - `lines` are those chosen so far, and `describeAmount("12 m")` words the pill on their articles.
 * - `onAdd(lines, message)` stores new lines and announces it. It gives null if the user called that off.
 * - `onChangeLines(lines)` opens the chosen lines of one article for changing. Without it the picker closes.
 * - `draftKey` keeps what was typed in for material that is not listed.
 */
export default function MaterialPicker({
  subtitle,
  lines,
  describeAmount,
  onAdd,
  onDone = goBack,
  onChangeLines = () => onDone(),
  draftKey,
}) {
  const { t } = useWording();
  const showProblem = useShowProblem();
  const findScanned = useFindScanned();
  const summary = useCatalogueSummary();
  const getRecordedLabel = useRecordedLabels(lines, describeAmount);
  const [text, setText] = useState("");
  const [browsing, setBrowsing] = useState({ tab: "recent", groupPath: [] });
  const [article, setArticle] = useState(null);
  const [set, setSet] = useState(null);
  const [unlistedText, setUnlistedText] = useState(null);
  // The field keeps up with the fingers even where drawing the results takes longer.
  const searchedText = useDeferredValue(text);
  const field = useRef(null);
  const awaitsNextScan = useRef(false);

  useEffect(() => {
    if (article || !awaitsNextScan.current) return;
    awaitsNextScan.current = false;
    field.current.focus();
  }, [article]);

  // A hand scanner types the EAN and then Enter.
  async function openScanned(code) {
    const scanned = await findScanned(code);
    if (!scanned) return Keyboard.dismiss();
    awaitsNextScan.current = true;
    setText("");
    setArticle(scanned);
  }

  function changeRecorded() {
    awaitsNextScan.current = false;
    setArticle(null);
    onChangeLines(lines.filter((line) => line.materialId === article.id));
  }

  function stepBack() {
    if (text !== "" || browsing.groupPath.length === 0) onDone();
    else setBrowsing({ ...browsing, groupPath: browsing.groupPath.slice(0, -1) });
  }

  if (unlistedText !== null) {
    return (
      <UnlistedForm text={unlistedText} {...{ subtitle, draftKey, onAdd }} onClose={() => setUnlistedText(null)} />
    );
  }

  return (
    <Screen
      title={t("material.title")}
      subtitle={subtitle}
      ground="card"
      scrolls={false}
      onBack={stepBack}
      mainAction={{ label: t("common.done"), onPress: () => onDone() }}
      pinned={
        <View className="pb-2">
          <SearchField
            ref={field}
            label={t("material.search.label")}
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
            selectTextOnFocus
            onSubmitEditing={({ nativeEvent }) => openScanned(nativeEvent.text).catch(showProblem)}
          />
        </View>
      }
    >
      <Loaded query={summary}>
        {(loaded) => (
          <PickerLists
            text={searchedText}
            summary={loaded}
            browsing={browsing}
            onBrowse={setBrowsing}
            getRecordedLabel={getRecordedLabel}
            onPickArticle={setArticle}
            onPickSet={setSet}
            onTypeIn={setUnlistedText}
          />
        )}
      </Loaded>
      {article && (
        <ArticleSheet
          article={article}
          recordedLabel={getRecordedLabel(article)}
          onChangeRecorded={changeRecorded}
          onAdd={onAdd}
          onClose={() => setArticle(null)}
        />
      )}
      {set && <SetSheet set={set} onAdd={onAdd} onClose={() => setSet(null)} />}
    </Screen>
  );
}
