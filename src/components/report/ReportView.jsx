import { useMemo } from "react";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import Fact from "@/components/ui/Fact";
import Text from "@/components/ui/Text";
import { describeReport } from "@/services/report/describeReport";
import ReportSignature from "./ReportSignature";
import ReportTable from "./ReportTable";

/** A signed report or a preview as cards, with the same words as its PDF. */
export default function ReportView({ report }) {
  const { company, documentName, facts, tables, confirmation, signatures } = useMemo(
    () => describeReport(report),
    [report],
  );
  return (
    <>
      <Card title={company.name}>
        {company.details ? (
          <Text variant="small" color="muted">
            {company.details}
          </Text>
        ) : null}
        <Divider />
        <Text variant="strong">{documentName}</Text>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      {tables.map((table, index) => (
        <ReportTable key={index} table={table} />
      ))}
      <Card>
        <Text>{confirmation}</Text>
        {signatures.map((signature) => (
          <ReportSignature key={signature.label} signature={signature} />
        ))}
      </Card>
    </>
  );
}
