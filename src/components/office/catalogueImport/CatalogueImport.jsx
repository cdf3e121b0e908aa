import { router } from "expo-router";
import { useState } from "react";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useCatalogueImport } from "@/hooks/importing/useCatalogueImport";
import CatalogueCheck from "./CatalogueCheck";
import CatalogueUsed from "./CatalogueUsed";
import ImportProgress from "./ImportProgress";
import ImportStopped from "./ImportStopped";
import PriceListCorrections from "./PriceListCorrections";
import PriceQuestion from "./PriceQuestion";

/** Steps 2 and 3. The import lives on the server, so this only shows the state that it is in. */
export default function CatalogueImport({ importId }) {
  const { t } = useWording();
  const { query, readAgain, accept, discard } = useCatalogueImport(importId);
  const [isCorrecting, setIsCorrecting] = useState(false);

  function show(delivery) {
    async function startOver() {
      if (delivery.state !== "cancelled") await discard();
      router.setParams({ importId: "", supplierId: delivery.supplierId });
    }
    const discardAction = { label: t("catalogueImport.discard"), onPress: startOver };

    if (delivery.state === "used") return <CatalogueUsed delivery={delivery} />;
    if (["reading", "applying"].includes(delivery.state)) {
      return <ImportProgress delivery={delivery} isOutOfReach={query.isError} onCancel={startOver} />;
    }
    if (delivery.state !== "checked") {
      return <ImportStopped delivery={delivery} onStartOver={startOver} onReadAgain={readAgain} />;
    }

    const [question] = delivery.summary.questions;
    const shared = { delivery, discardAction, onRead: readAgain };
    if (isCorrecting || question?.option === "columns") {
      return <PriceListCorrections {...shared} isAsked={question?.option === "columns"} onToggle={setIsCorrecting} />;
    }
    const onCorrect = () => setIsCorrecting(true);
    if (question) return <PriceQuestion {...shared} question={question} onCorrect={onCorrect} />;
    return <CatalogueCheck {...shared} onAccept={accept} onCorrect={onCorrect} />;
  }

  return (
    <LoadedScreen query={query} title={t("catalogueImport.check.title")}>
      {show}
    </LoadedScreen>
  );
}
