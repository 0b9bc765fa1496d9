import type { CaughtMessage } from '@/dev/mail/mail-catcher';
import { html, type Html } from '@/src/shared/format/html';

function renderMessage({ recipients, mail }: CaughtMessage, index: number): Html {
  const attachment = mail.attachments.at(0);
  return html`<article>
    <hr />
    <h2>${mail.subject}</h2>
    <p>To ${recipients.join(', ')} · reply to ${mail.replyTo?.text} · ${mail.date?.toString()}</p>
    <pre style="white-space: pre-wrap">${mail.text}</pre>
    ${attachment && html`<a href="/messages/${index}/attachment">${attachment.filename}</a>`}
  </article>`;
}

export function renderInboxPage(messages: CaughtMessage[]): string {
  return html`<!doctype html>
    <html lang="en">
      <title>Spirolume mail catcher</title>
      <body style="font-family: sans-serif; max-width: 48rem; margin: 2rem auto">
        <h1>Mail catcher</h1>
        <p>Messages: ${messages.length}. Reload to see new ones. None leaves this computer.</p>
        ${messages.map(renderMessage).reverse()}
      </body>
    </html>`.markup;
}
