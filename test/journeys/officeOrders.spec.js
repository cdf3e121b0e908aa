import { parseCsv } from "../support/exportArchive.js";
import { addOrder } from "../support/fieldWork.js";
import { openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

async function sendOrder({ phone }) {
  const order = await addOrder(phone);
  await phone.records.sendOrder(order.id);
  await phone.syncFully();
}

test("an order is shared as CSV", async ({ desk, tablet }) => {
  await sendOrder(desk);
  await openSection(tablet, "Orders");
  await tablet.tap("Needed by");
  const { bytes } = await tablet.share("Share as CSV");
  expect(parseCsv(bytes.toString())).toMatchObject([
    { article_number: "0110320", text: "NYM-J 3x1,5", quantity: "12", unit: "m", deliver_to: "Mill Lane 4" },
  ]);
});

test("a confirmed order shows as confirmed on the phone", async ({ company, desk, tablet, openPhone }) => {
  await sendOrder(desk);
  await openSection(tablet, "Orders");
  await tablet.tap("Needed by");
  await tablet.tap("Confirm order");
  await tablet.see("Order confirmed.");
  await tablet.tap("Back");
  await tablet.see("No orders to confirm");

  const phone = await openPhone(company.technician);
  await phone.goTo("/orders");
  await expect(phone.control("Needed by")).toContainText("Confirmed");
});
