import { siteSchema } from "@voltdocket/domain/masterData";
import DirectoryForm from "@/components/office/directory/DirectoryForm";
import SiteFields from "./SiteFields";

export default function SiteForm({ site }) {
  return (
    <DirectoryForm kind="site" schema={siteSchema} entry={site} parentId={site.customerId} subtitle={site.customerName}>
      <SiteFields />
    </DirectoryForm>
  );
}
