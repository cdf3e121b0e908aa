import { useLocalSearchParams } from "expo-router";
import NewArticle from "@/components/office/catalogue/NewArticle";
import StoredArticle from "@/components/office/catalogue/StoredArticle";
import { NEW } from "@/utils/routes";

export default function ArticleRoute() {
  const { articleId, supplierId } = useLocalSearchParams();
  return articleId === NEW ? <NewArticle supplierId={supplierId} /> : <StoredArticle id={articleId} />;
}
