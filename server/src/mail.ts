import type { Context } from "./context.ts";
import { Problem } from "./http/problem.ts";

export type Mail = { recipient: string; subject: string; text: string };

export async function sendMail(context: Context, { recipient, subject, text }: Mail): Promise<void> {
  try {
    // The object form keeps the recipient from being parsed as an address list.
    await context.mailer.sendMail({ to: { name: "", address: recipient }, subject, text });
  } catch (error) {
    context.logger.error({ reason: String(error) }, "SMTP delivery failed");
    throw new Problem("mail_unavailable");
  }
}
