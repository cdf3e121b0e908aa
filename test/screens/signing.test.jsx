import { screen, waitFor } from "@testing-library/react-native";
import { log } from "@/utils/log";
import { renderApp, tap, type } from "./support/renderApp";

test("signatures are kept when PDF generation fails, and a retry shares the PDF", async () => {
  jest.spyOn(log, "error").mockImplementation(() => {});
  const toPdf = jest.fn().mockRejectedValue(new Error("Print service unavailable"));
  const {
    device,
    records,
    seeded: job,
  } = await renderApp({
    print: { toPdf },
    seed: ({ addJob }) => addJob(),
    path: ({ id }) => `/jobs/${id}/report`,
  });
  await tap("Get signatures");
  await type("Name", "Ada Marsh");
  await tap("Customer signs");
  await tap("Confirm signature");
  await tap("Finish report");

  await screen.findByRole("button", { name: "Try again" });
  expect((await records.ofJob(job.id)).workReport).toMatchObject([{ signerName: "Ada Marsh" }]);

  toPdf.mockResolvedValue(new TextEncoder().encode("%PDF-1.4"));
  await tap("Share PDF");
  await waitFor(() => expect(device.sharing.share).toHaveBeenCalledTimes(1));
});
