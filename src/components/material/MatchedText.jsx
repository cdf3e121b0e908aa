import Text from "@/components/ui/Text";

/** A text with its `matches`, given as `[start, end]` pairs, in bold. */
export default function MatchedText({ text, matches = [] }) {
  return (
    <Text>
      {matches.flatMap(([start, end], index) => [
        text.slice(matches[index - 1]?.[1] ?? 0, start),
        <Text key={start} variant="strong">
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(matches.at(-1)?.[1] ?? 0)}
    </Text>
  );
}
