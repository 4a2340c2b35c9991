import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** An SMTP server that keeps every message, and refuses them while `isFailing` is set. */
export async function startMailServer() {
  const mailServer = {
    url: "",
    messages: [],
    isFailing: false,
    getLastCode: () => /code is (\d{6})/.exec(mailServer.messages.at(-1).source)[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const source = await text(stream);
      if (mailServer.isFailing) return callback(new Error("Mailbox unavailable"));
      mailServer.messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source });
      callback();
    },
  });
  smtp.listen(0, "127.0.0.1");
  await once(smtp.server, "listening");
  mailServer.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return mailServer;
}
