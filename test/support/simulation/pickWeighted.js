/** Picks one of `choices`, each with a probability proportional to its `weight`. */
export function pickWeighted(random, choices) {
  let remainder = random.next() * choices.reduce((sum, { weight }) => sum + weight, 0);
  return choices.find(({ weight }) => (remainder -= weight) < 0);
}
