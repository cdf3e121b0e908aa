export { default } from "@/components/account/ServerAddressForm";
