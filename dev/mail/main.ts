// Catches the mail of the functions, and serves it as an inbox.
import express, { json } from 'express';

import { DEV_HOST, PORTS } from '@/dev/addresses';
import { renderInboxPage } from '@/dev/mail/inbox-page';
import { startMailCatcher, type MailCatcher } from '@/dev/mail/mail-catcher';
import { previewCors } from '@/dev/preview-cors';

function serveInbox({ messages, failingSenders }: MailCatcher): void {
  express()
    .use(previewCors)
    .get('/', (_request, response) => response.send(renderInboxPage(messages)))
    .get('/messages/:index/attachment', ({ params }, response) => {
      const attachment = messages[Number(params.index)]?.mail.attachments[0];
      if (attachment) response.attachment(attachment.filename).send(attachment.content);
      else response.sendStatus(404);
    })
    .get('/senders/:email', ({ params }, response) =>
      response.json({ isFailing: failingSenders.has(params.email) }),
    )
    .put('/senders/:email', json(), ({ params, body }, response) => {
      if (body.isFailing) failingSenders.add(params.email);
      else failingSenders.delete(params.email);
      response.json({ isFailing: failingSenders.has(params.email) });
    })
    .listen(PORTS.mailInbox, DEV_HOST);
}

void startMailCatcher().then(serveInbox);
