import { missingFromOrder, readTypedLines } from "@voltdocket/domain/orders";
import { addBusinessDays } from "date-fns/addBusinessDays";
import { useState } from "react";
import DateField from "@/components/form/DateField";
import FormScreen from "@/components/form/FormScreen";
import MaterialPicker from "@/components/material/MaterialPicker";
import ButtonRow from "@/components/ui/ButtonRow";
import { goBack } from "@/components/ui/goBack";
import Heading from "@/components/ui/Heading";
import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";
import { useOrderLines } from "@/hooks/orders/useOrderLines";
import { useAnnounceSaved } from "@/hooks/useAnnounceSaved";
import { localDate } from "@/utils/dates";
import DeliveryField, { deliveryAddressOf } from "./DeliveryField";
import OrderLine from "./OrderLine";

function startingValues(order, job) {
  const values = order ?? {
    lines: [],
    neededBy: localDate(addBusinessDays(new Date(), 1)),
    siteId: job?.siteId ?? null,
    deliveryAddress: job ? deliveryAddressOf(job) : "",
  };
  return { ...values, isTypedIn: values.deliveryAddress !== "" && !values.siteId };
}

export default function OrderForm({ order, job, used }) {
  const { t, format } = useWording();
  const { records, sync } = useWorkspace();
  const confirm = useConfirm();
  const announceSaved = useAnnounceSaved();
  const form = useRecordForm({ entity: "materialOrder", job, record: order, values: startingValues(order, job) });
  const lines = useOrderLines(form);
  const [isPicking, setIsPicking] = useState(false);

  async function keep(fields) {
    const saved = await form.save(fields, { message: t("orders.draft.saved") });
    if (saved) goBack();
    return Boolean(saved);
  }

  async function send(fields) {
    const message = t("orders.send.question", { count: fields.lines.length, date: format.weekday(fields.neededBy) });
    const isAgreed = await confirm({ title: t("orders.send.title"), message, confirmLabel: t("orders.send.confirm") });
    const saved = isAgreed && (await form.save(fields));
    if (!saved) return false;
    await records.sendOrder(saved.id);
    announceSaved({ message: t(sync.getState().isConnected ? "orders.send.onItsWay" : "orders.notes.queued") });
    goBack();
    return true;
  }

  async function remove() {
    if (!(await form.remove({ message: t("orders.draft.deleted") }))) return;
    goBack();
    form.forgetDraft();
  }

  if (isPicking) {
    return (
      <MaterialPicker
        subtitle={t("orders.title")}
        lines={readTypedLines(form.getValues("lines"))}
        describeAmount={(amount) => t("orders.lines.ordered", { amount })}
        onAdd={async (added, message) => lines.add(added, message)}
        onDone={() => setIsPicking(false)}
        draftKey={`/orders/material/${order?.id ?? job?.id ?? ""}`}
      />
    );
  }

  const unordered = missingFromOrder(lines.rows, used);
  const addUsed = () => lines.add(unordered, t("orders.lines.usedAdded"));
  return (
    <FormScreen
      form={form}
      title={t(order ? "orders.title" : "orders.new")}
      subtitle={job?.title}
      submitLabel={t("orders.send.label")}
      onSubmit={send}
      otherActions={[
        { label: t("orders.draft.save"), onSubmit: keep },
        order && { kind: "danger", label: t("common.delete"), onPress: remove },
      ]}
    >
      <Heading>{t("orders.lines.title")}</Heading>
      {lines.rows.map((line, index) => (
        <OrderLine key={line.id} line={line} index={index} onRemove={() => lines.remove(index)} />
      ))}
      <ButtonRow
        actions={[
          { icon: "plus", label: t("jobs.addMaterial"), onPress: () => setIsPicking(true) },
          unordered.length > 0 && { icon: "history", label: t("orders.lines.addUsed"), onPress: addUsed },
        ]}
      />
      <DateField name="neededBy" label={t("orders.neededBy")} />
      <DeliveryField form={form} />
    </FormScreen>
  );
}
