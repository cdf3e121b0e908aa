export { default } from "@/components/office/team/TeamList";
