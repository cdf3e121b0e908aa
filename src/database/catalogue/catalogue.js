import { lineFromArticle } from "@voltdocket/domain/material";
import { articlesById, isArticleOf } from "./articleRows.js";
import { articlesInGroup, groupsUnder } from "./groups.js";
import { readOwnArticles } from "./ownArticles.js";
import { search } from "./search/search.js";

const UNPRICED = { price: null, priceBasis: 1, priceKind: null };

/** The released articles as this technician finds them. All of it works with no reception. */
export function createCatalogue({ master, records }) {
  const { db } = master;
  let own = null;
  const forgetOwn = () => (own = null);
  const unsubscribers = [master.subscribe(forgetOwn), records.subscribe(forgetOwn)];

  function ownArticles() {
    if (!own) {
      own = readOwnArticles({ master, records });
      own.catch(forgetOwn);
    }
    return own;
  }
  const ownWith = async (isWanted) => (await ownArticles()).map(({ article }) => article).filter(isWanted);

  return {
    search: async (typed) => search(db, typed, await ownArticles()),
    recent: () => ownWith((article) => article.uses > 0),
    favourites: async () =>
      (await ownWith((article) => article.isFavourite)).sort((left, right) => (left.text < right.text ? -1 : 1)),
    groups: (parentId = null) => groupsUnder(db, parentId),
    inGroup: (groupId) => articlesInGroup(db, groupId),
    articles: (ids) => articlesById(db, ids),

    /** `{ hasArticles, supplierCount }` */
    summary: () =>
      db.get(
        `SELECT EXISTS (SELECT 1 FROM articles) AS hasArticles, count(*) AS supplierCount FROM suppliers WHERE active`,
      ),

    /** Lines, such as a set's, with the texts and prices that their articles have now. */
    async priceLines(lines) {
      const articles = await articlesById(db, lines.map((line) => line.materialId).filter(Boolean));
      return lines.map((line) => {
        const article = articles.find(({ id }) => id === line.materialId);
        if (!article) return { ...line, ...UNPRICED };
        return isArticleOf(line, article) ? lineFromArticle(article, line) : { ...line, ...UNPRICED, materialId: null };
      });
    },

    close: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
