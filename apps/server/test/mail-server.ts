import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const fromQuotedPrintable = (encoded) =>
  encoded
    .replaceAll('=\r\n', '')
    .replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** An SMTP server on loopback that keeps what it receives. It refuses `bounce@example.com`. */
export async function startMailServer() {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address === 'bounce@example.com' ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      const message = fromQuotedPrintable(await text(stream));
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message,
        code: /code is (\d+)/.exec(message)?.[1],
        token: /#token=(\S+)/.exec(message)?.[1],
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
