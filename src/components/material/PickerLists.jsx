import { memo } from "react";
import Button from "@/components/ui/Button";
import Segments from "@/components/ui/Segments";
import { useWording } from "@/contexts/WordingContext";
import { useIsDownloadUnfinished } from "@/hooks/material/useCatalogue";
import ArticleRow from "./ArticleRow";
import CatalogueMissing from "./CatalogueMissing";
import DownloadProgress from "./DownloadProgress";
import FavouriteList from "./FavouriteList";
import GroupList from "./GroupList";
import RecentList from "./RecentList";
import SearchResults from "./SearchResults";
import SetList from "./SetList";

const TABS = { recent: RecentList, favourites: FavouriteList, sets: SetList, groups: GroupList };
const PADDING = { padding: 16, paddingTop: 4 };

/** What stands under the search field: the results for `text`, or before any typing the `browsing` tab. */
function PickerLists({ text, summary, browsing, onBrowse, getRecordedLabel, onPickArticle, onPickSet, onTypeIn }) {
  const { t } = useWording();
  const progress = useIsDownloadUnfinished() && <DownloadProgress />;
  const showsSupplier = summary.supplierCount > 1;

  const list = {
    divided: true,
    contentContainerStyle: PADDING,
    header: progress,
    footer: <Button label={t("material.typeIn.open")} onPress={() => onTypeIn(text.trim())} />,
    renderItem: (article) => (
      <ArticleRow article={article} amount={getRecordedLabel(article)} summary={summary} onPick={onPickArticle} />
    ),
  };
  if (!summary.hasArticles) return <CatalogueMissing list={list} />;
  if (text.trim() !== "") return <SearchResults text={text} {...list} />;

  const Tab = TABS[browsing.tab];
  const header = (
    <>
      <Segments
        label={t("material.lists")}
        options={Object.keys(TABS).map((value) => ({ value, label: t(`material.tabs.${value}`) }))}
        value={browsing.tab}
        onChange={(tab) => onBrowse({ tab, groupPath: [] })}
      />
      {progress}
    </>
  );
  return (
    <Tab
      list={{ ...list, header }}
      showsSupplier={showsSupplier}
      groupPath={browsing.groupPath}
      onGroupPath={(groupPath) => onBrowse({ ...browsing, groupPath })}
      onPickSet={onPickSet}
    />
  );
}

export default memo(PickerLists);
