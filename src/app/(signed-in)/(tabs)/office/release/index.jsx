export { default } from "@/components/office/release/ReleaseOverview";
