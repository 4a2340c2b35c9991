import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { generate } from "selfsigned";

const IP_ADDRESS_NAME_TYPE = 7;

export type TestCertificate = {
  /** In PEM form, for a client to trust. */
  certificate: string;
  variables: Record<"TLS_CERT_FILE" | "TLS_KEY_FILE", string>;
  dispose(): Promise<void>;
};

/** Writes a self-signed certificate for 127.0.0.1 and its key to a temporary directory. */
export async function createTestCertificate(): Promise<TestCertificate> {
  const { cert, private: key } = await generate([{ name: "commonName", value: "localhost" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: "127.0.0.1" }] }],
  });
  const directory = await mkdtemp(path.join(tmpdir(), "tetherline-certificate-"));
  const variables = { TLS_CERT_FILE: path.join(directory, "cert.pem"), TLS_KEY_FILE: path.join(directory, "key.pem") };
  await Promise.all([writeFile(variables.TLS_CERT_FILE, cert), writeFile(variables.TLS_KEY_FILE, key)]);
  return { certificate: cert, variables, dispose: () => rm(directory, { recursive: true }) };
}
