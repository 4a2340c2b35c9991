import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export const MAIL_FROM = "Tetherline <mdm@tetherline.example>";

export type ReceivedMail = { recipient: string; subject: string; text: string; signInCode: string | undefined };

export type MailServer = {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  /** A mail is stored before it is acknowledged, so it is here once the request that sent it has been answered. */
  getLastMail(recipient: string): ReceivedMail | undefined;
  /** Throws if the last mail to `recipient` holds no sign-in code. */
  getLastCode(recipient: string): string;
  onMail(listener: (mail: ReceivedMail) => void): void;
  stop(): Promise<void>;
};

/** Starts an SMTP server on an ephemeral loopback port that keeps each address's last mail and delivers nothing. */
export async function startMailServer(): Promise<MailServer> {
  const lastMails = new Map<string, ReceivedMail>();
  const events = new EventEmitter<{ mail: [ReceivedMail] }>();

  function storeMail(recipient: string, subject: string, text: string): void {
    const mail = { recipient, subject, text, signInCode: /sign-in code is (\d{6})/.exec(text)?.[1] };
    lastMails.set(recipient.toLowerCase(), mail);
    events.emit("mail", mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo) storeMail(address, subject, text);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");

  function getLastMail(recipient: string): ReceivedMail | undefined {
    return lastMails.get(recipient.toLowerCase());
  }

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getLastMail,
    getLastCode(recipient) {
      const code = getLastMail(recipient)?.signInCode;
      if (!code) throw new Error(`No sign-in code was mailed to ${recipient}.`);
      return code;
    },
    onMail: (listener) => void events.on("mail", listener),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
