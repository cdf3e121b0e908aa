export { default } from "@/components/office/customers/CustomerList";
