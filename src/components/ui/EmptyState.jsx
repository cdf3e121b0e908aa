import { View } from "react-native";
import Button from "./Button";
import Heading from "./Heading";
import IconDisc from "./IconDisc";
import Text from "./Text";

/** Says why there is nothing here. Its `action` is the next step, unless that is the screen's main button. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <IconDisc name={icon} size={72} />
      <Heading className="text-center">{title}</Heading>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}
