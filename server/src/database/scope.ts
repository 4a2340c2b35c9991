import type { Context } from "../context.ts";
import type { BusMessage } from "../events/messages.ts";
import type { Database } from "./connection.ts";
import { hasSqlState, SQL_STATE } from "./errors.ts";

/** A fleet-wide change and a check-in lock rows in different orders; PostgreSQL aborts one, and it runs again. */
const MAX_TRANSACTION_ATTEMPTS = 3;

/** What a rule needs to run: a connection, one reading of the clock, and a function that publishes changes. */
export type Scope = {
  database: Database;
  now: Date;
  /** Inside a transaction the message is held until the commit and dropped on rollback. */
  publish(message: BusMessage): void;
};

export function createScope(context: Pick<Context, "clock" | "eventBus">, database: Database): Scope {
  return { database, now: context.clock.now(), publish: context.eventBus.publish };
}

/** Runs `operation` in a transaction, or in the one that `scope` already has. It may run again after a deadlock. */
export async function runTransaction<T>(scope: Scope, operation: (transaction: Scope) => Promise<T>): Promise<T> {
  if (scope.database.isTransaction) return operation(scope);
  for (let attempt = 1; ; attempt++) {
    const messages: BusMessage[] = [];
    try {
      const result = await scope.database
        .transaction()
        .execute((database) => operation({ database, now: scope.now, publish: (message) => messages.push(message) }));
      for (const message of messages) scope.publish(message);
      return result;
    } catch (error) {
      if (!hasSqlState(error, SQL_STATE.deadlock) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
