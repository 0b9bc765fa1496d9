// Prints the reports of the browser preview, in which expo-print cannot write a file.
import { chromium, type Browser } from '@playwright/test';
import express, { text } from 'express';

import { DEV_HOST, PORTS } from '@/dev/addresses';
import { getChromiumOptions } from '@/dev/chromium';
import { renderPdf } from '@/dev/pdf/render-pdf';
import { previewCors } from '@/dev/preview-cors';

let browserPromise: Promise<Browser> | undefined;

express()
  .use(previewCors)
  .post('/pdf', text({ limit: '5mb' }), async (request, response) => {
    // Playwright's SIGTERM handler would close Chromium but keep this server running.
    browserPromise ??= chromium.launch({ ...getChromiumOptions(), handleSIGTERM: false });
    response.type('pdf').send(await renderPdf(await browserPromise, request.body));
  })
  .listen(PORTS.pdfRenderer, DEV_HOST);
