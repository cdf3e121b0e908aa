import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";
import ArticleForm from "./ArticleForm";

export default function StoredArticle({ id }) {
  const { t } = useWording();
  // A form that started from a cached article would save its old price over a newer import's.
  const query = useOfficeQuery(`/office/articles/${id}`, undefined, { gcTime: 0, subscribed: true });
  return (
    <LoadedScreen query={query} title={t("catalogue.article.edit")}>
      {(article) => <ArticleForm article={article} />}
    </LoadedScreen>
  );
}
