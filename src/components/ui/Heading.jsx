import Text from "./Text";

export default function Heading(props) {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
