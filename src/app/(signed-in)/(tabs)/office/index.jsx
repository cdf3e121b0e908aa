export { default } from "@/components/office/OfficeHome";
