export { default } from "@/components/jobs/JobList";
