import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;

/** A loopback SMTP server that keeps the latest sign-in code of each recipient. */
export async function startSmtpSink(onCode?: (email: string, code: string) => void) {
  const codesByEmail = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        const code = /\d{6}/.exec(text)?.[0] ?? '';
        for (const { address } of session.envelope.rcptTo) {
          codesByEmail.set(address, code);
          onCode?.(address, code);
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findCode: (email: string) => codesByEmail.get(email),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
