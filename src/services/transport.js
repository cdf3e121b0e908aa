import { Problem } from "@voltdocket/domain/problem";
import axios from "axios";
import { gzipSync, strFromU8, strToU8 } from "fflate";

const TIMEOUT_MS = 15_000;
const GZIP_FROM_LENGTH = 1024;
const BYTES = "application/octet-stream";
const JSON_TYPE = "application/json";

// Given a view, axios would send the whole buffer behind it.
const exactBuffer = (bytes) => bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);

function encode(body) {
  if (body === undefined) return {};
  if (ArrayBuffer.isView(body)) return { data: exactBuffer(body), headers: { "Content-Type": BYTES } };
  const json = JSON.stringify(body);
  if (json.length < GZIP_FROM_LENGTH) return { data: json, headers: { "Content-Type": JSON_TYPE } };
  return {
    data: exactBuffer(gzipSync(strToU8(json), { level: 3 })),
    // React Native on Android strips the standard Content-Encoding header from a request with a binary body.
    headers: { "Content-Type": JSON_TYPE, "X-Content-Encoding": "gzip" },
  };
}

/** Whatever is not plainly our server's answer, such as a gateway's error page or a captive portal, is no answer. */
function decode({ status, data, headers }, wantsBytes) {
  if (status === 204 || status === 304) return null;
  const type = String(headers["content-type"]);
  if (wantsBytes && status === 200 && type.startsWith(BYTES)) return new Uint8Array(data);

  const body = type.startsWith(JSON_TYPE) && parseJson(wantsBytes ? strFromU8(new Uint8Array(data)) : data);
  if (body && status < 300 && !wantsBytes) return body;
  if (status >= 400 && body?.code && body.params) throw Object.assign(Problem.from(body), { status });
  throw new Problem(status === 413 ? "requestTooLarge" : "unreachable");
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Gives the function that makes one request. It resolves to the body, or throws a Problem. */
export function createTransport(axiosOptions) {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
    ...axiosOptions,
  });

  return async function send({ serverAddress, token, method, path, params, body, bytes = false, signal }) {
    const { data, headers } = encode(body);
    const startTime = performance.now();
    const response = await http
      .request({
        baseURL: serverAddress,
        url: path,
        method,
        params,
        data,
        signal,
        responseType: bytes ? "arraybuffer" : "text",
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      })
      .catch((error) => {
        if (axios.isCancel(error)) throw new Problem("cancelled");
        // React Native on Android reports an expired timeout as a generic network error.
        const timedOut = error.code === "ETIMEDOUT" || performance.now() - startTime >= http.defaults.timeout;
        throw new Problem("unreachable", { timedOut });
      });
    return decode(response, bytes);
  };
}
