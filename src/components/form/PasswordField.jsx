import { useState } from "react";
import Button from "@/components/ui/Button";
import { useWording } from "@/contexts/WordingContext";
import TextField from "./TextField";

/** Give it a `name` with "password" in it, which keeps it out of drafts. */
export default function PasswordField(props) {
  const { t } = useWording();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Button
          kind="plain"
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          label={t(isShown ? "common.hide" : "common.show")}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
