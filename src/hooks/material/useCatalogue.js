import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useLocalQuery } from "../useLocalQuery";

const joinPages = ({ pages }) => ({ ...pages[0], articles: pages.flatMap((page) => page.articles) });

/** Each key has an answer of its own, so a slow answer can never replace a newer one. */
function useArticlePages(key, readFirstPage, options) {
  const { catalogue } = useWorkspace();
  return useInfiniteQuery({
    queryKey: ["local", ...key],
    queryFn: ({ pageParam: more }) => (more ? more() : readFirstPage(catalogue)),
    initialPageParam: null,
    getNextPageParam: (page) => page.more,
    select: joinPages,
    ...options,
  });
}

/** The last results stay on screen until those for `text` are there; `data.text` says which they are. */
export const useArticleSearch = (text) =>
  useArticlePages(["articleSearch", text], async (catalogue) => ({ ...(await catalogue.search(text)), text }), {
    placeholderData: keepPreviousData,
    // Every keystroke is a query of its own, so cached ones would pile up.
    gcTime: 0,
  });

/** The `groups` under a group and its own `articles`. With null, the main groups. */
export const useGroupContents = (groupId) =>
  useArticlePages(["group", groupId], async (catalogue) => ({
    groups: await catalogue.groups(groupId),
    ...(groupId === null ? { articles: [], more: null } : await catalogue.inGroup(groupId)),
  }));

export const useRecentArticles = () => useLocalQuery(["recentArticles"], ({ catalogue }) => catalogue.recent());

export const useFavouriteArticles = () =>
  useLocalQuery(["favouriteArticles"], ({ catalogue }) => catalogue.favourites());

/** `{ hasArticles, supplierCount, currency }` */
export const useCatalogueSummary = () =>
  useLocalQuery(["catalogueSummary"], async ({ catalogue, master }) => ({
    ...(await catalogue.summary()),
    currency: (await master.company())?.currency,
  }));

/** Gives the one article with exactly this number or EAN, and null if there are none or several. */
export function useFindScanned() {
  const { catalogue } = useWorkspace();
  return async (code) => {
    const exact = (await catalogue.search(code)).articles.filter((article) => article.isExact);
    return exact.length === 1 ? exact[0] : null;
  };
}

export function useIsDownloadUnfinished() {
  const { subscribe, getState } = useWorkspace().masterDownload;
  return useSyncExternalStore(subscribe, () => {
    const { received, total, problem } = getState();
    return received < total || problem?.code === "diskFull";
  });
}
