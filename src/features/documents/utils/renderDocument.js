import escapeHtml from 'escape-html';

import { DOCUMENT_STYLES } from './documentStyles';

/**
 * The content of a printed document. Every string is plain text.
 *
 * @typedef {object} DocumentContent
 * @property {string} title The kind of document, such as "Payment receipt".
 * @property {string} [number]
 * @property {{label: string, tone: string, notice?: string}} [status]
 * @property {{label: string, value?: string}[]} [facts] Those without a value are left out.
 * @property {{columns: {label: string, isNumeric?: boolean}[], rows: string[][]}} [table]
 * @property {{label: string, value: string}[]} [totals] The last one is emphasized.
 * @property {string} [note]
 */

function renderText(tag, text, className = '') {
  return `<${tag} class="${className}">${escapeHtml(text ?? '')}</${tag}>`;
}

function renderHeader({ companyName, title, number, status }) {
  const heading = [
    number && renderText('div', title, 'label'),
    renderText('h2', number ?? title),
    status && renderText('div', status.label, `status ${status.tone}`),
  ];
  return `<header>${renderText('h1', companyName)}<div class="heading">${heading.filter(Boolean).join('')}</div></header>`;
}

function renderPairs(pairs, className, labelClassName) {
  const items = pairs
    .filter(({ value }) => value)
    .map(
      ({ label, value }) =>
        `<div>${renderText('dt', label, labelClassName)}${renderText('dd', value)}</div>`,
    );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

function renderTable({ columns, rows }) {
  function renderRow(tag, cells) {
    const renderedCells = cells.map((text, index) =>
      renderText(tag, text, columns[index].isNumeric ? 'numeric' : ''),
    );
    return `<tr>${renderedCells.join('')}</tr>`;
  }

  const headerRow = renderRow(
    'th',
    columns.map(column => column.label),
  );
  const bodyRows = rows.map(cells => renderRow('td', cells));
  return `<table><thead>${headerRow}</thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

/**
 * Returns a complete HTML page that loads nothing, so it prints offline.
 *
 * @param {DocumentContent & {companyName: string, footer: string}} content
 */
export function renderDocument(content) {
  const { title, number, status, facts, table, totals, note, footer } = content;
  const sections = [
    renderHeader(content),
    status?.notice && renderText('p', status.notice, `notice ${status.tone}`),
    facts && renderPairs(facts, 'facts', 'label'),
    table && renderTable(table),
    totals && renderPairs(totals, 'totals'),
    note && renderPairs([{ label: 'Note', value: note }], 'note', 'label'),
    renderText('footer', footer),
  ];

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(number ?? title)}</title>
<style>${DOCUMENT_STYLES}</style>
</head>
<body>${sections.filter(Boolean).join('\n')}</body>
</html>`;
}
