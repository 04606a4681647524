import { chooseCsvFile, openImport } from '../support/importSteps';
import { captureScreen, disconnect } from './captureScreen';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';

const PATH = '/imports/dealers';
const HEADER = 'Name,Region,Phone,Credit limit,Rep email,Opening balance,GSTIN';
const VALID_LINES = [
  HEADER,
  'Green Valley Agro,Nashik,,"6,50,000",ravi@example.com,,',
  'Patil Krishi Bhandar,Sangli,+91 55501 20007,,,,',
  'Sunrise Seeds,Jalgaon,,,,,',
  'Vasundhara Agro Centre,Nashik,+91 55501 20001,500000,asha@example.com,125000.50,',
  'Nirmal Beej Bhandar,Latur,,,,,',
];

function captureImport(title, { lines, name, ...options }, arrange) {
  captureScreen(title, { as: 'admin', ...options }, async ({ page, app }) => {
    await openImport(app, 'dealers');
    if (lines) {
      await chooseCsvFile({ page, app }, lines, { name });
    }
    await arrange?.({ page, app });
  });
}

captureImport('dealers', {});
captureScreen('products', { as: 'admin' }, ({ app }) =>
  openImport(app, 'products'),
);
captureImport('checking', {
  lines: VALID_LINES,
  stub: app => app.holdRequests(PATH),
});
captureImport('columns', {
  scrollTo: page => page.getByText('Columns, in any order'),
});
captureImport('preview', { lines: VALID_LINES });
captureImport('preview rows', {
  lines: VALID_LINES,
  scrollTo: page => page.getByRole('tablist'),
});
captureImport('saving', { lines: VALID_LINES }, async ({ page, app }) => {
  await page.getByText('not saved yet').waitFor();
  await app.holdRequests(PATH);
  await app.press(/^Import \d/);
});
captureImport('offline', {}, async context => {
  await disconnect(context);
  await chooseCsvFile(context, VALID_LINES);
});
captureImport('extreme', {
  name: `${LONG_NAME}.csv`,
  lines: [
    HEADER,
    `${LONG_NAME},Nashik,,${LARGE_AMOUNT},asha@example.com,-${LARGE_AMOUNT},`,
    `${DEVANAGARI_NAME},नाशिक,,,,,`,
  ],
});
captureImport('bad rows', {
  lines: [
    ...VALID_LINES,
    'Om Traders,Pune,,"12,50",,,',
    'Kaveri Agro,Satara,,1,25,000,,,27ABCDE',
    'Malwa Seeds,,9.87654E+09,,nobody@example.com,,',
  ],
});
captureImport('wrong file', { lines: ['Invoice,Date,Total'] });
captureImport('nothing to change', { lines: [HEADER, VALID_LINES[3]] });
captureImport('error', {
  lines: VALID_LINES,
  stub: app => app.failRequests(PATH),
});

// The response is stubbed, because the other screenshots share the demo data.
const stubResult = app =>
  app.stubResponse(PATH, {
    createdCount: 1984,
    updatedCount: 12,
    unchangedCount: 4,
    errors: [],
    created: [],
    updated: [],
    ignoredColumns: [],
  });
captureImport('complete', { lines: VALID_LINES, stub: stubResult }, ({ app }) =>
  app.press('Import 1,996 dealers'),
);
