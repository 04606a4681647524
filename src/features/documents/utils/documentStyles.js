import { lightColors as colors } from '../../../theme/colors';

const toneRules = Object.entries(colors.tones).map(
  ([tone, { text, fill }]) =>
    `.${tone} { color: ${text}; background: ${fill}; border-color: ${text}; }`,
);

// Paper is white, so a document uses the light palette in either theme.
export const DOCUMENT_STYLES = `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${colors.textPrimary}; font: 10.5pt/1.45 Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 14pt; border-bottom: 2pt solid ${colors.brand}; }
h1 { font-size: 18pt; line-height: 1.25; }
h2 { font-size: 14pt; }
.heading { flex: none; max-width: 50%; text-align: right; }
.label, th { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: 700; letter-spacing: 0.4pt; text-transform: uppercase; }
.status { display: inline-block; margin-top: 4pt; padding: 2pt 9pt; border: 0.75pt solid; border-radius: 12pt; font-weight: 700; }
.notice { margin-top: 14pt; padding: 9pt 12pt; border-radius: 6pt; font-weight: 600; }
.facts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12pt 18pt; margin: 18pt 0; }
dd { font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
tr, .totals, .note { break-inside: avoid; }
th, td { padding: 7pt 8pt; border-bottom: 0.75pt solid ${colors.divider}; text-align: left; vertical-align: top; }
th { background: ${colors.background}; white-space: nowrap; }
.numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.totals { width: fit-content; min-width: 45%; margin: 10pt 0 0 auto; }
.totals div { display: flex; justify-content: space-between; gap: 24pt; padding: 3pt 8pt; }
.totals div:last-child, .totals div:last-child dd { font-size: 14pt; font-weight: 700; }
.note { margin-top: 18pt; white-space: pre-wrap; }
footer { margin-top: 28pt; color: ${colors.textSecondary}; font-size: 8.5pt; }
${toneRules.join('\n')}
`;
