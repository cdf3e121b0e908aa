import { recordArticle, CABLE } from "./support/articles.js";
import { expect, test } from "./support/jobTest.js";

const listSentOrders = async (office) => (await office.api.get("/office/orders", { status: "sent" })).items;

async function startCableOrder(phone) {
  await phone.tapAll("Orders", "New order");
  await recordArticle(phone, CABLE);
}

test("an order sent offline reaches the office once after a restart", async ({ phone, office, job }) => {
  await startCableOrder(phone);
  await phone.setReception(false);
  await phone.type(CABLE.name, "50,5");
  await phone.pick("Needed by", "2031-03-04");
  await phone.tapAll("Send order", "Send to the office");
  await phone.see("Waiting to send");
  await phone.restart();
  expect(await listSentOrders(office)).toEqual([]);

  await phone.setReception(true);

  await expect.poll(() => listSentOrders(office)).toHaveLength(1);
  const [{ id }] = await listSentOrders(office);
  expect(await office.api.get(`/office/orders/${id}`)).toMatchObject({
    jobId: job.id,
    neededBy: "2031-03-04",
    lines: [{ articleNo: CABLE.articleNo, quantity: "50.5", unit: "m" }],
  });
});

test("an order can be filled from the material that the job used", async ({ phone }) => {
  await recordArticle(phone, CABLE);
  await phone.tapAll("Orders", "New order", "Add what this job used");

  await expect(phone.field(CABLE.name)).toHaveValue("12");
});

test("adding an article twice sums its quantity", async ({ phone }) => {
  await startCableOrder(phone);
  await recordArticle(phone, CABLE);

  await expect(phone.field(CABLE.name)).toHaveValue("24");
});

test("an order without lines is rejected", async ({ phone }) => {
  await phone.tapAll("Orders", "New order", "Send order");

  await phone.see("Add at least one article.");
});

test("an order line with quantity 0 is rejected", async ({ phone }) => {
  await startCableOrder(phone);
  await phone.type(CABLE.name, "0");
  await phone.tap("Send order");

  await phone.see("Enter more than 0.");
});

test("Undo restores a removed order line", async ({ phone }) => {
  await startCableOrder(phone);
  await phone.tap("Remove");
  await expect(phone.field(CABLE.name)).toHaveCount(0);
  await phone.tap("Undo");

  await expect(phone.field(CABLE.name)).toHaveValue("12");
});

test("an order without a job can be saved as a draft", async ({ phone }) => {
  await phone.tapAll("Back", "Jobs");
  await startCableOrder(phone);
  await phone.tap("Another address");
  await phone.type("Deliver to", "Our workshop");
  await phone.tap("Save as draft");

  await expect(phone.control(/^Needed by.*Draft/)).toContainText("Our workshop");
});

test("a draft order can be deleted", async ({ phone }) => {
  await startCableOrder(phone);
  await phone.tapAll("Save as draft", /^Needed by.*Draft/, "Delete");

  await phone.see("No orders yet");
});
