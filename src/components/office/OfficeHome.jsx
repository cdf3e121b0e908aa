import { useLayout } from "@/contexts/LayoutContext";
import Overview from "./overview/Overview";
import SectionMenu from "./overview/SectionMenu";

export default function OfficeHome() {
  return useLayout().isPane ? <Overview /> : <SectionMenu />;
}
