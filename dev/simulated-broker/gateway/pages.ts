import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';
import { html } from 'hono/html';

type Html = ReturnType<typeof html>;

/** Values in an `html` template are escaped, so `content` is safe whatever the request holds. */
export function renderPage(broker: BrokerId, heading: string, content: Html): Html {
  const brokerName = BROKER_NAMES[broker];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${heading} · Simulated ${brokerName}</title>
        <style>
          :root {
            color-scheme: light dark;
            font:
              100%/1.5 system-ui,
              sans-serif;
          }
          main {
            max-width: 24rem;
            margin: 1.5rem auto;
            padding: 0 0.75rem;
            overflow-wrap: anywhere;
          }
          h1 {
            font-size: 1.5rem;
            line-height: 1.25;
          }
          label {
            display: block;
            font-weight: 600;
          }
          input,
          button {
            box-sizing: border-box;
            width: 100%;
            min-height: 3rem;
            margin: 0.25rem 0 0.75rem;
            padding: 0 1rem;
            border: 1px solid #767676;
            border-radius: 0.5rem;
            font: inherit;
          }
          button {
            background: none;
            font-weight: 600;
          }
          button:active {
            opacity: 0.7;
          }
          .primary {
            border: 0;
            background: #1d4ed8;
            color: #fff;
          }
          .notice {
            padding: 0.75rem 1rem;
            border-radius: 0.5rem;
            background: #fef3c7;
            color: #5c3a00;
          }
        </style>
      </head>
      <body>
        <main>
          <p class="notice">
            <strong>Simulated broker.</strong> This is not ${brokerName}. Prices, funds and orders
            are made up.
          </p>
          <h1>${heading}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function renderMessagePage(broker: BrokerId, heading: string, message: string): Html {
  return renderPage(broker, heading, html`<p>${message}</p>`);
}

/** Submits `decision=allow` or `decision=deny`. */
export const DECISION_BUTTONS: Html = html`
  <button class="primary" name="decision" value="allow">Authorise</button>
  <button name="decision" value="deny" formnovalidate>Cancel</button>
`;
