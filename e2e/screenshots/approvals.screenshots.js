import { swipeRow } from '../support/swipeRow';
import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { LARGE_AMOUNT, withExtremeContent } from './extremeContent';
import { stubItems } from './listScenarios';

const TRANSITION_PATH = /\/transition$/;

function findRows(page, name = /, waiting /) {
  return page.getByRole('button', { name }).filter({ visible: true });
}

/** Captures the admin's inbox. `stub` runs before the first request, `arrange` after. */
function captureInbox(title, { arrange, ...options } = {}) {
  captureScreen(title, { as: 'admin', ...options }, async ({ page, app }) => {
    await app.openTab('Approvals');
    await arrange?.({ page, app });
  });
}

async function emptyRecordLists(app) {
  for (const path of ['/orders', '/collections', '/expenses']) {
    await app.emptyList(path);
  }
}

function withExtremeOrder(item, index) {
  if (!item.order) {
    return item;
  }
  const approvalHints = { overCreditLimitAmount: LARGE_AMOUNT };
  return {
    ...item,
    order: { ...withExtremeContent(item.order, index), approvalHints },
  };
}

async function selectSeveral({ page, app }) {
  await app.press(/^Select$/);
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

async function approveSeveral({ page, app }) {
  await selectSeveral({ page, app });
  await app.press('Approve 3');
  await app.press('Approve 3 items');
}

captureInbox('inbox');
captureInbox('inbox for a superadmin', { as: 'superadmin' });
captureInbox('inbox of expenses', {
  arrange: ({ page }) => page.getByRole('radio', { name: 'Expenses' }).click(),
});
captureInbox('inbox loading', {
  stub: async app => {
    await emptyRecordLists(app);
    await app.holdRequests('/approvals');
  },
});
captureInbox('inbox empty', {
  stub: async app => {
    await app.emptyList('/approvals');
    await app.stubResponse('/dashboard', {
      orders: [],
      collections: [],
      expenses: [],
    });
  },
});
captureInbox('inbox error', {
  stub: async app => {
    await emptyRecordLists(app);
    await app.failRequests('/approvals');
  },
});
captureInbox('inbox offline', { arrange: disconnect });
captureInbox('inbox refreshing', { arrange: pullToRefresh });
captureInbox('inbox loading more', {
  stub: app => app.holdNextPage('/approvals'),
  scrollTo: page => page.getByLabel('Loading more'),
});
captureInbox('inbox with extreme content', {
  stub: app => stubItems(app, '/approvals', withExtremeOrder),
});

captureInbox('swipe to approve', {
  arrange: ({ page }) => swipeRow(page, findRows(page).nth(1), 160),
});
captureInbox('swipe to reject', {
  arrange: ({ page }) => swipeRow(page, findRows(page).nth(1), -160),
});

captureInbox('selection', { arrange: selectSeveral });
captureInbox('selection confirmation', {
  arrange: async context => {
    await selectSeveral(context);
    await context.app.press('Approve 3');
  },
});
captureInbox('selection in progress', {
  stub: app => app.holdRequests(TRANSITION_PATH),
  arrange: approveSeveral,
});
captureInbox('selection results', {
  stub: app =>
    app.stubResponse(
      TRANSITION_PATH,
      { code: 'stale_record', message: 'Stub' },
      409,
    ),
  arrange: async context => {
    await approveSeveral(context);
    await context.page.getByText('0 of 3 approved').waitFor();
  },
});

for (const [title, hint] of [
  ['detail over the credit limit', 'over credit limit'],
  ['detail of a duplicate payment', / (as|of) COL-/],
  ['detail of a vehicle expense', / km \(/],
]) {
  captureInbox(title, {
    arrange: ({ page }) => findRows(page, hint).first().click(),
  });
}
