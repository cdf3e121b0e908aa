export { default } from "@/components/office/catalogue/CatalogueOverview";
