import { getDocumentStatus } from '../utils/documentStatus';
import { renderDocument } from '../utils/renderDocument';

test('markup in any field stays text', () => {
  const text = '<img src=x>';
  const pairs = [{ label: text, value: text }];

  const html = renderDocument({
    companyName: text,
    title: text,
    number: text,
    status: { label: text, tone: 'warning', notice: text },
    facts: pairs,
    table: { columns: [{ label: text }], rows: [[text]] },
    totals: pairs,
    note: text,
    footer: text,
  });

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});

test('a fact without a value is left out', () => {
  const html = renderDocument({
    title: 'Payment receipt',
    facts: [{ label: 'Reference', value: '' }],
  });

  expect(html).not.toContain('Reference');
});

test.each([
  [{ status: 'pending' }, 'Pending', /not confirmed/],
  [{ status: 'pending', syncState: 'waiting' }, 'Not yet sent', /not received/],
  [{ status: 'pending', syncState: 'failed' }, 'Not yet sent', /not received/],
  [{ status: 'rejected', rejectionReason: 'Bounced' }, 'Rejected', /Bounced/],
])('the unconfirmed payment %j carries a notice', (record, label, notice) => {
  expect(getDocumentStatus('collection', record)).toMatchObject({
    label,
    notice: expect.stringMatching(notice),
  });
});

test('a confirmed payment carries no notice', () => {
  expect(getDocumentStatus('collection', { status: 'confirmed' })).toEqual({
    label: 'Confirmed',
    tone: 'success',
  });
});
