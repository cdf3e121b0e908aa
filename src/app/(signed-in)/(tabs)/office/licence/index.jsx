export { default } from "@/components/office/licence/LicenceOverview";
