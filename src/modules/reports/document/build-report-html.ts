import { APP_VERSION } from '@/src/config/app-version';
import { buildBronchodilatorBody } from '@/src/modules/reports/document/bronchodilator-body';
import {
  buildLetterhead,
  buildPageHeader,
  buildPatientBlock,
  buildSignatureBlock,
} from '@/src/modules/reports/document/identity-blocks';
import {
  buildSection,
  buildText,
  paginateBlocks,
  splitIntoGroups,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import { buildOximetryBody } from '@/src/modules/reports/document/oximetry-body';
import {
  BLOCK_GAP_PX,
  CONTENT_WIDTH_PX,
  PAGE_HEIGHT_PX,
  TABLE_ROW_SPACING_PX,
  TOP_MARGIN_PX,
} from '@/src/modules/reports/document/page-metrics';
import type { ReportBody } from '@/src/modules/reports/document/report-body';
import { buildNotice } from '@/src/modules/reports/document/result-blocks';
import { buildSpirometryBody } from '@/src/modules/reports/document/spirometry-body';
import { STYLESHEET } from '@/src/modules/reports/document/stylesheet';
import { getReportedTest, type ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import type { SessionType } from '@/src/records/session';
import { html, type Html } from '@/src/shared/format/html';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { isolateDirection } from '@/src/shared/format/text-direction';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { summarizeHistory } from '@/src/shared/presentation/session/history';
import { buildOutdatedNotices } from '@/src/shared/presentation/session/outdated-notices';

const PARAGRAPHS_PER_BLOCK = 8;
const PAGE_NUMBER_WIDTH_PX = 250;

const translate = getTranslator('reports');

/** A pre or post session uses its entry only when its bronchodilator test is missing. */
const SESSION_BODY_BUILDERS: Record<SessionType, (snapshot: ReportSnapshot) => ReportBody> = {
  forced: buildSpirometryBody,
  bd_pre: buildSpirometryBody,
  bd_post: buildSpirometryBody,
  slow: buildSpirometryBody,
  peak: buildSpirometryBody,
  oximetry: ({ details }) => buildOximetryBody(details),
};

function buildBody(snapshot: ReportSnapshot): ReportBody {
  const { details, comparison, units, changes } = snapshot;
  if (comparison) return buildBronchodilatorBody(comparison, units, changes);
  return SESSION_BODY_BUILDERS[details.session.type](snapshot);
}

/** Returns several blocks for a comment of many lines, so that it can span pages. */
function buildCommentBlocks(comment: string | null): Block[] {
  if (!comment?.trim()) return [];
  const [first, ...others] = comment
    .trim()
    .split(/\s*\n\s*/)
    .map((paragraph) => buildText(isolateDirection(paragraph)));
  const paragraphs = [buildSection(translate('document.comment'), first), ...others];
  return splitIntoGroups(paragraphs, PARAGRAPHS_PER_BLOCK).map((group) => stackBlocks(group));
}

function listBlocks(snapshot: ReportSnapshot, body: ReportBody, title: string): Block[] {
  const test = getReportedTest(snapshot);
  const history = summarizeHistory(test, snapshot.units);
  const blocks = [
    buildLetterhead(snapshot, title),
    buildPatientBlock(snapshot),
    ...buildOutdatedNotices(test, snapshot.patient, snapshot.units).map(buildNotice),
    ...body.blocks.filter((block) => block !== null),
    ...(history === null ? [] : [buildText(history)]),
    ...buildCommentBlocks(body.comment),
  ];
  // The signature is part of the last block, so that no page contains only the signature.
  const signedBlock = stackBlocks(
    [...blocks.slice(-1), buildSignatureBlock(snapshot)],
    BLOCK_GAP_PX,
  );
  return [...blocks.slice(0, -1), signedBlock];
}

function renderPages(snapshot: ReportSnapshot, body: ReportBody, title: string): Html[] {
  const identityLine = formatIdentityLine(snapshot.patient);
  const { algorithmVersion } = snapshot.details.session;
  const footnote = buildText(body.footnote, 'caption');
  const identity = buildText(identityLine, 'caption', CONTENT_WIDTH_PX - PAGE_NUMBER_WIDTH_PX);
  const footerHeightPx = TABLE_ROW_SPACING_PX + footnote.heightPx + identity.heightPx;
  const { pages, scale } = paginateBlocks(
    listBlocks(snapshot, body, title),
    buildPageHeader(title, identityLine, null),
    PAGE_HEIGHT_PX - TOP_MARGIN_PX - footerHeightPx,
  );

  return pages.map((pageBlocks, pageIndex) => {
    const pageLabel = [
      translate('document.appVersion', { version: APP_VERSION, algorithmVersion }),
      translate('document.page', { pageNumber: pageIndex + 1, pageCount: pages.length }),
    ].join(SEPARATOR);
    return html`<section class="page">
      ${pageBlocks.map(({ content }) => html`<div class="block" style="zoom: ${scale}">${content}</div>`)}
      <footer>
        ${footnote.content}
        <p class="caption page-number">${pageLabel}</p>
        ${identity.content}
      </footer>
    </section>`;
  });
}

/** The result depends only on snapshot, so equal HTML means that a stored PDF is still current. */
export function buildReportHtml(snapshot: ReportSnapshot): string {
  const body = buildBody(snapshot);
  const title = translate('document.title', { testTitle: body.testTitle });
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderPages(snapshot, body, title)}
      </body>
    </html>`.markup;
}
