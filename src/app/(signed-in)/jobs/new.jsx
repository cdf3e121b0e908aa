export { default } from "@/components/jobs/JobForm";
