export { default } from "@/components/settings/HelpScreen";
