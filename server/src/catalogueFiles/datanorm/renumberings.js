import { toEntry } from "../entries.js";
import { UnreadableRow } from "../findings.js";

const MAX_CHAIN_LENGTH = 20;

/**
 * Adds an entry for each renumbering, from an article's first number straight to its last. Gives a map from every
 * number that is given up to the one that replaces it.
 */
export function resolveRenumberings(renumberings, findings) {
  const refuse = (step) =>
    findings.addUnreadable(new UnreadableRow("renumberingsClash"), {
      ...step,
      excerpt: `${step.articleNo} → ${step.newArticleNo}`,
    });

  const chainsByLastNumber = new Map();
  const givenUp = new Set();
  for (const step of renumberings) {
    const { articleNo, newArticleNo } = step;
    const isRepeat = chainsByLastNumber.get(newArticleNo)?.at(-1).articleNo === articleNo;
    if (articleNo === newArticleNo || isRepeat) continue;

    const chain = chainsByLastNumber.get(articleNo) ?? [];
    // With a number that two articles bear in turn, nobody can tell which of them another record means.
    const clashes = givenUp.has(articleNo) || givenUp.has(newArticleNo) || chainsByLastNumber.has(newArticleNo);
    if (clashes || chain.length === MAX_CHAIN_LENGTH) {
      refuse(step);
      continue;
    }
    givenUp.add(articleNo);
    chainsByLastNumber.delete(articleNo);
    chainsByLastNumber.set(newArticleNo, [...chain, step]);
  }

  const replacements = new Map();
  for (const [newArticleNo, chain] of chainsByLastNumber) {
    findings.addEntry(toEntry("renumber", { ...chain[0], newArticleNo }, findings));
    for (const { articleNo } of chain) replacements.set(articleNo, newArticleNo);
  }
  return replacements;
}
