import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import {loopbackHost} from './ports';

export type CaughtCode = {email: string; code: string};

export type MailCatcher = {
  smtpUrl: string;
  /** The newest code of each recipient, newest first. */
  listCodes(): CaughtCode[];
  stop(): Promise<void>;
};

/** Accepts mail on a free loopback port and keeps the sign-in codes. It delivers nothing. */
export async function startMailCatcher(
  onCode?: (caughtCode: CaughtCode) => void,
): Promise<MailCatcher> {
  let codes: CaughtCode[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const email = session.envelope.rcptTo[0].address;
        const code = mail.text?.match(/\b\d{6}\b/)?.[0];
        if (code) {
          codes = [
            {email, code},
            ...codes.filter(item => item.email !== email),
          ];
          onCode?.({email, code});
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects abruptly must not stop the stack.
  server.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  const listener = server.listen(0, loopbackHost);
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;

  return {
    smtpUrl: `smtp://${loopbackHost}:${port}?tls=none`,
    listCodes: () => codes,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
