export { default } from "@/components/account/PasswordForm";
