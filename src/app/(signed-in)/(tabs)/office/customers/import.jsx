export { default } from "@/components/office/customerImport/CustomerImport";
