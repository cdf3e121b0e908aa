import { useEffect, useRef } from "react";
import Banner from "@/components/ui/Banner";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import { useWording } from "@/contexts/WordingContext";
import { useArticleSearch } from "@/hooks/material/useCatalogue";

export default function SearchResults({ text, header, footer, ...list }) {
  const { t } = useWording();
  const query = useArticleSearch(text);
  const { articles, corrections = [], leftOut = [], isPartial, text: answeredText } = query.data ?? {};
  const scroller = useRef(null);
  useEffect(() => void scroller.current?.scrollToOffset({ offset: 0, animated: false }), [answeredText]);

  const changes = [
    ...corrections.map((correction) => t("material.search.corrected", correction)),
    ...leftOut.map((word) => t("material.search.leftOut", { word })),
    ...(isPartial ? [t("material.search.partial")] : []),
  ];
  // Results that lack a typed word may all be wrong, so the way to type the article in comes before them.
  const lacksWords = isPartial || leftOut.length > 0;

  return (
    <List
      ref={scroller}
      query={{ ...query, data: articles }}
      header={
        (header || changes.length > 0) && (
          <>
            {header}
            {changes.length > 0 && <Banner icon="spellcheck" message={changes.join(" ")} />}
            {lacksWords && footer}
          </>
        )
      }
      footer={!lacksWords && footer}
      empty={<EmptyState icon="magnify" title={t("material.search.nothing")} message={t("material.search.advice")} />}
      {...list}
    />
  );
}
