import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";
import { useMobileNumbers } from "@/hooks/account/useMobileNumbers";

/** Offers mobile numbers, and shows `mobileHint`, only where the server can send to them. */
export default function LoginField({ mobileHint, ...field }) {
  const { t } = useWording();
  const takesMobileNumbers = useMobileNumbers();
  return (
    <TextField
      name="login"
      label={t(takesMobileNumbers ? "account.emailOrMobile" : "account.email")}
      hint={takesMobileNumbers ? mobileHint : undefined}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...field}
    />
  );
}
