import { expect, test } from "vitest";
import { readConfig } from "../src/config.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://localhost/tetherline",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "mdm@tetherline.example",
  FILE_STORE_DIRECTORY: "files",
};

test("listens on loopback by default", () => {
  expect(readConfig(REQUIRED_SETTINGS).HOST).toBe("127.0.0.1");
});

test("names every missing variable", () => {
  expect(() => readConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*FILE_STORE_DIRECTORY/);
});

test.each(["0.0.0.0", "::", "mdm.fieldops.example"])("refuses plain HTTP on %s", (HOST) => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, HOST })).toThrow(/HOST is not a loopback address/);
});

test("allows plain HTTP behind a proxy", () => {
  expect(readConfig({ ...REQUIRED_SETTINGS, HOST: "0.0.0.0", TRUST_PROXY: "1" }).TRUST_PROXY).toBe(1);
});

test("refuses a certificate without its key", () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, TLS_CERT_FILE: "cert.pem" })).toThrow(/must be set together/);
});
