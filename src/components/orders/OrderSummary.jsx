import { router } from "expo-router";
import LockedBanner from "@/components/jobs/LockedBanner";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { STAGE_TONES } from "./OrderStage";

/** An order that can no longer be changed: it was sent, or its job was exported. */
export default function OrderSummary({ order, job }) {
  const { t, format } = useWording();
  const { stage, neededBy, deliveryAddress, confirmedAt, lines } = order;
  const openSync = { label: t("common.review"), onPress: () => router.dismissTo("/sync") };

  return (
    <Screen title={t("orders.title")} subtitle={job?.title}>
      {stage === "draft" ? (
        job && <LockedBanner job={job} />
      ) : (
        <Banner
          tone={STAGE_TONES[stage]}
          title={t(`orders.stages.${stage}`)}
          message={t(`orders.notes.${stage}`, { time: confirmedAt && format.dateTime(confirmedAt) })}
          action={stage === "refused" && openSync}
        />
      )}
      <RowCard>
        {lines.map(({ text, articleNo, quantity, unit }, index) => (
          <Row
            key={index}
            title={text}
            detail={articleNo}
            trailing={<Text variant="strong">{format.quantity(quantity, unit)}</Text>}
          />
        ))}
      </RowCard>
      <Card>
        <Fact label={t("orders.neededBy")} value={format.weekday(neededBy)} />
        <Fact label={t("orders.delivery.label")} value={deliveryAddress} />
      </Card>
    </Screen>
  );
}
