/** From a report's preview to the signed report. */
export async function signReport(phone, signerName = "Ada Marsh") {
  await phone.tap("Get signatures");
  await phone.type("Name", signerName);
  await phone.tap("Customer signs");
  await phone.drawSignature();
  await phone.tap("Confirm signature");
  await signAsTechnician(phone);
}

export async function signAsTechnician(phone) {
  await phone.control("Finish report").waitFor();
  await phone.drawSignature();
  await phone.tap("Finish report");
  await phone.control("Share PDF").waitFor();
}
