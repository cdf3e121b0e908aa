import { CUSTOMER_LIST_FIELDS, hasNeededCustomerColumns } from "@voltdocket/domain/catalogueFiles";
import { useState } from "react";
import ImportFinished from "@/components/office/importing/ImportFinished";
import TableCorrections from "@/components/office/importing/TableCorrections";
import { useWording } from "@/contexts/WordingContext";
import { useCustomerImport } from "@/hooks/importing/useCustomerImport";
import CustomerCheck from "./CustomerCheck";
import CustomerFileChoice from "./CustomerFileChoice";

const CUSTOMER_LIST = {
  fields: CUSTOMER_LIST_FIELDS,
  mainFields: ["number", "name", "siteLabel", "street", "postcode", "city"],
  isEnough: hasNeededCustomerColumns,
  question: "whichCustomerColumns",
};

export default function CustomerImport() {
  const { t, format } = useWording();
  const { check, savedCounts, read, accept, discard } = useCustomerImport();
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (!check) return <CustomerFileChoice onUploaded={read} />;

  if (savedCounts) {
    const [added, changed, sites] = [savedCounts.new, savedCounts.changed, savedCounts.newSites].map((count) =>
      format.number(count),
    );
    return (
      <ImportFinished
        title={t("catalogueImport.customers.title")}
        heading={t("catalogueImport.customers.saved")}
        result={t("catalogueImport.customers.result", { added, changed, sites })}
        hasChanges={savedCounts.new + savedCounts.changed > 0}
        home="/office/customers"
      />
    );
  }

  const discardAction = { label: t("catalogueImport.discard"), onPress: discard };
  const isAsked = check.questions.length > 0;
  if (!isCorrecting && !isAsked) {
    return (
      <CustomerCheck
        check={check}
        discardAction={discardAction}
        onAccept={accept}
        onCorrect={() => setIsCorrecting(true)}
      />
    );
  }
  return (
    <TableCorrections
      kind={CUSTOMER_LIST}
      fileName={check.fileName}
      table={check.table}
      options={check.request.options}
      isAsked={isAsked}
      discardAction={discardAction}
      onRead={(options) => read(check.request.uploadId, options)}
      onToggle={setIsCorrecting}
    />
  );
}
