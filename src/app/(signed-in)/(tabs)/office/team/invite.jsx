export { default } from "@/components/office/team/InvitationForm";
