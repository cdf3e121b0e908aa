export { default } from "@/components/office/customers/NewCustomerForm";
