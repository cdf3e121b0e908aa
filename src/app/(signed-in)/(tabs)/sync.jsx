export { default } from "@/components/sync/SyncScreen";
