import { sendCode } from "./sendCode.js";

export default { tasks: (app) => ({ sendCode: (payload) => sendCode(app, payload) }) };
