import { BlockList, isIPv6 } from "node:net";
import { z } from "zod";

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet("127.0.0.0", 8);
loopbackAddresses.addAddress("::1", "ipv6");

function isLoopbackHost(host: string): boolean {
  return host === "localhost" || loopbackAddresses.check(host, isIPv6(host) ? "ipv6" : "ipv4");
}

const configSchema = z
  .object({
    DATABASE_URL: z.string({ error: "is required, for example postgres://user:password@localhost/tetherline" }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.string({ error: "is required, for example Tetherline <mdm@example.com>" }),
    FILE_STORE_DIRECTORY: z.string({ error: "is required" }),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.coerce.number({ error: "must be the number of proxies in front" }).int().min(0).default(0),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    AGENT_APK_URL: z.url({ protocol: /^https$/, error: "must be an https:// URL" }).optional(),
    AGENT_APK_CHECKSUM: z
      .string()
      .regex(/^[\w-]{43}=?$/, "must be the signing certificate's SHA-256 in URL-safe base64")
      .optional(),
    AGENT_PACKAGE_NAME: z.string().default("com.tetherline.app"),
  })
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    error: "TLS_CERT_FILE and TLS_KEY_FILE must be set together",
  })
  .refine((config) => Boolean(config.AGENT_APK_URL) === Boolean(config.AGENT_APK_CHECKSUM), {
    error: "AGENT_APK_URL and AGENT_APK_CHECKSUM must be set together",
  })
  .refine((config) => isLoopbackHost(config.HOST) || config.TLS_CERT_FILE || config.TRUST_PROXY > 0, {
    error: "HOST is not a loopback address, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY",
  });

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => [...issue.path, issue.message].join(" "));
  throw new Error(`Invalid configuration: ${messages.join("; ")}.`);
}
