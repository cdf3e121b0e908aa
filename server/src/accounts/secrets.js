import { createHash, randomBytes } from "node:crypto";
import argon2 from "argon2";

// Argon2id with 19 MiB and two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const randomToken = () => randomBytes(32).toString("base64url");

/** A fast hash to look a value up by. It protects only values that are too random to guess. */
export const fingerprint = (value) => createHash("sha256").update(value).digest();

/** A slow, salted hash for passwords and codes. Keyboards differ in how they compose an umlaut. */
export const hashSecret = (secret) => argon2.hash(secret.normalize("NFKC"), COST);

const HASH_OF_NOTHING = await hashSecret(randomToken());

/** Takes as long without a hash as with one, so the time does not tell whether an account exists. */
export const matchesHash = (secret, hash) => argon2.verify(hash ?? HASH_OF_NOTHING, secret.normalize("NFKC"));
