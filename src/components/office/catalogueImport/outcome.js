/** What an import's counts come to. Articles that the files do not name go only if they are the complete list. */
export function outcomeOf(counts, isCompleteList) {
  const articleCount = counts.new + counts.changed + counts.unchanged;
  const noLongerSold = counts.deleted + (isCompleteList ? counts.missing : 0);
  const hasChanges = counts.new + counts.changed + counts.groups + noLongerSold > 0;
  return {
    articleCount,
    noLongerSold,
    hasChanges,
    isUsable: hasChanges || articleCount > 0 || counts.unreadable === 0,
  };
}
