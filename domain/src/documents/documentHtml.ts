import { sumBy } from '../money';
import type { Block, Cell, Column, PrintedDocument } from './blocks';
import { html, type Html } from './html';
import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX } from './signature';

const STYLES: Html = {
  markup: `
    body { margin: 0; font: 9.5pt/1.5 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; color: #111827;
      overflow-wrap: anywhere; -webkit-print-color-adjust: exact }
    h1 { padding-bottom: 10pt; border-bottom: 1.5pt solid #4A3FD8; font-size: 19pt; text-align: center }
    h2 { font-size: 9.5pt; color: #4A3FD8; break-after: avoid }
    p { margin: 6pt 0 }
    p, td, dd { white-space: pre-wrap }
    dl { display: grid; grid-template-columns: auto 1fr; gap: 4pt 14pt }
    dd { margin: 0 }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt }
    tr, .columns { break-inside: avoid }
    td { padding: 5pt; border: 0.5pt solid #B9BDD3 }
    svg { width: 150pt; border: 0.5pt solid #B9BDD3; fill: none; stroke: #000; stroke-linecap: round }
    .dense { font-size: 7pt; line-height: 1.3 } .dense td { padding: 2pt }
    .small { font-size: 8pt } .large { font-size: 13pt } .bold { font-weight: bold }
    .center { text-align: center } .right { text-align: right }
    .shaded, .amount { background: #F3F1FF }
    .alert { background: #FEF2F2; color: #B91C1C }
    .struck { color: #565D6B; text-decoration: line-through }
    .amount, .columns { display: flex; justify-content: space-between; gap: 28pt }
    .amount { padding: 12pt; font-size: 13pt; font-weight: bold }
    * + .page-break { break-before: page }`,
};

const joinClasses = (...names: (string | false | undefined)[]): string => names.filter(Boolean).join(' ');

function renderRow(cells: Cell[], columns: Column[]): Html {
  let columnIndex = 0;
  const renderCell = (cell: Cell): Html => {
    const {
      text,
      bold,
      tone,
      span = 1,
      align = columns[columnIndex]?.align,
    } = typeof cell === 'string' ? { text: cell } : cell;
    columnIndex += span;
    return html`<td colspan="${span}" class="${joinClasses(align, tone, bold && 'bold')}">${text}</td>`;
  };
  return html`<tr>
    ${cells.map(renderCell)}
  </tr>`;
}

function buildHeaderRows(columns: Column[]): Cell[][] {
  const groups: { text: string; span: number }[] = [];
  for (const { group = '' } of columns) {
    const previous = groups.at(-1);
    if (previous?.text === group) previous.span += 1;
    else groups.push({ text: group, span: 1 });
  }
  return [groups, columns.map(({ label }) => ({ text: label }))]
    .filter((cells) => cells.some(({ text }) => text !== ''))
    .map((cells) => cells.map((cell) => ({ ...cell, bold: true, tone: 'shaded', align: 'center' })));
}

function renderTable({ columns, rows, dense }: Extract<Block, { type: 'table' }>): Html {
  const totalWidth = sumBy(columns, ({ width }) => width);
  return html`<table class="${dense && 'dense'}">
    ${columns.map(({ width }) => html`<col width="${(100 * width) / totalWidth}%" />`)}
    <thead>
      ${buildHeaderRows(columns).map((cells) => renderRow(cells, columns))}
    </thead>
    ${rows.map((cells) => renderRow(cells, columns))}
  </table>`;
}

function renderBlock(block: Block): Html {
  switch (block.type) {
    case 'title':
      return html`<h1>${block.text}</h1>`;
    case 'heading':
      return html`<h2>${block.text}</h2>`;
    case 'text':
      return html`<p class="${joinClasses(block.size, block.align, block.bold && 'bold')}">${block.text}</p>`;
    case 'amount':
      return html`<div class="amount"><span>${block.label}</span><span>${block.value}</span></div>`;
    case 'pairs':
      return html`<dl>
        ${block.rows.map(([label, value]) => [html`<dt>${label}</dt>`, html`<dd>${value}</dd>`])}
      </dl>`;
    case 'table':
      return renderTable(block);
    case 'columns':
      return html`<div class="columns">
        ${block.columns.map(({ width, blocks }) => html`<div style="flex: ${width}">${blocks.map(renderBlock)}</div>`)}
      </div>`;
    case 'signature':
      return html`<svg viewBox="${SIGNATURE_VIEW_BOX}">
        <path d="${block.path}" stroke-width="${SIGNATURE_BOX.strokeWidth}" />
      </svg>`;
    case 'pageBreak':
      return html`<div class="page-break"></div>`;
  }
}

/** A self-contained page for printing on the phone. It loads nothing, so it works offline. */
export function renderDocumentHtml({ title, landscape, blocks }: PrintedDocument): string {
  const pageRule = `@page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: 12mm }`;
  const style: Html = { markup: `<style>${pageRule}${STYLES.markup}</style>` };
  return html`<!doctype html>
    <html lang="ja">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${blocks.map(renderBlock)}
      </body>
    </html>`.markup;
}
