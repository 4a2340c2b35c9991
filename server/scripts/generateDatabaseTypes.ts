import path from "node:path";
import { Cli } from "kysely-codegen";
import { pino } from "pino";
import { applyMigrations } from "../src/database/migrations.ts";
import { createTemporaryDatabase } from "./temporaryDatabase.ts";

const database = await createTemporaryDatabase();
try {
  await applyMigrations(database.url, pino({ level: "error" }));
  await new Cli().generate({
    url: database.url,
    dialect: "postgres",
    outFile: path.join(import.meta.dirname, "../src/database/generatedTypes.ts"),
    camelCase: true,
    dateParser: "string",
    excludePattern: "(schema_migrations|rate_limits)",
    logLevel: "error",
    typeMapping: { int8: "number" },
    customImports: {
      AuditAction: "../audit/actions.ts",
      BulkOutcome: "../bulk/schemas.ts",
      Capability: "../devices/capabilities.ts",
      CommandErrorCode: "../commands/types.ts",
      CommandProgress: "../commands/types.ts",
      CommandType: "../commands/types.ts",
      PolicySettings: "../policies/schemas.ts",
      Violation: "../devices/capabilities.ts",
    },
    overrides: {
      columns: {
        "audit_entries.action": "AuditAction",
        "audit_entries.command_type": "CommandType | null",
        "bulk_actions.outcome": "BulkOutcome | null",
        "commands.error_code": "CommandErrorCode | null",
        "commands.payload": "object",
        "commands.progress": "CommandProgress | null",
        "commands.result": "object | null",
        "commands.type": "CommandType",
        "devices.audited_violations": "Generated<Violation[]>",
        "devices.capabilities": "Generated<Capability[]>",
        "devices.violations": "Generated<Violation[]>",
        "policy_versions.settings": "PolicySettings",
      },
    },
  });
} finally {
  await database.drop();
}
