import { signInSchema } from "@voltdocket/domain/accounts";
import { router } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FormFrame } from "@/components/form/FormFrame";
import PasswordField from "@/components/form/PasswordField";
import { useSubmit } from "@/components/form/useSubmit";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import LicenceBanner from "@/components/ui/LicenceBanner";
import { followKeyboard, ScreenInputsContext } from "@/components/ui/screenInputs";
import { useAccount } from "@/contexts/AccountContext";
import { useNotices } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useShowProblem } from "@/hooks/useShowProblem";
import LoginField from "./LoginField";
import SignInButtons from "./SignInButtons";
import WelcomeFrame from "./WelcomeFrame";

export default function SignInForm() {
  const { t, describe } = useWording();
  const { account, lastLogin, signedOutBecause } = useAccount();
  const notices = useNotices();
  const showProblem = useShowProblem();
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const form = useDraftForm({ schema: signInSchema, defaultValues: { login: lastLogin, password: "" } });
  const { frame, inputs, submitWith } = useSubmit(form);

  useEffect(() => followKeyboard(inputs), [inputs]);
  // The last user's notice, with its Undo, is not for whoever holds the phone now.
  useEffect(() => notices.clear(), [notices]);

  const signIn = submitWith(account.signIn);
  const buttons = <SignInButtons onSignIn={signIn} />;
  const openWithLogin = (pathname) => () => router.push({ pathname, params: { login: form.getValues("login") } });

  return (
    <FormFrame value={frame}>
      <ScreenInputsContext value={inputs}>
        <WelcomeFrame footer={isKeyboardUp && buttons}>
          <LicenceBanner />
          {signedOutBecause && (
            <Banner title={describe({ code: signedOutBecause })} message={t("account.nothingLost")} />
          )}
          <LoginField />
          <PasswordField
            name="password"
            label={t("account.password")}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => signIn().catch(showProblem)}
          />
          <View className="gap-2 pt-2">
            {!isKeyboardUp && buttons}
            <Button label={t("account.code.title")} onPress={openWithLogin("/code")} />
            <View className="-mx-2 flex-row flex-wrap justify-between gap-2">
              <Button kind="link" label={t("account.forgot.title")} onPress={openWithLogin("/forgot-password")} />
              <Button kind="link" label={t("account.server.title")} onPress={() => router.push("/server-address")} />
            </View>
          </View>
        </WelcomeFrame>
      </ScreenInputsContext>
    </FormFrame>
  );
}
