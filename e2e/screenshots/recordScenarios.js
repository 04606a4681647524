import {
  captureScreen,
  disconnect,
  pullToRefresh,
  waitForScenario,
} from './captureScreen';
import { openRecord } from './listScenarios';

/** Keeps a toast on screen, and a form waiting for its response, through all variants. */
export function holdLongTimeouts({ page }) {
  return page.evaluate(() => {
    const minHeldDelayMs = 3000;
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback, delayMs) =>
      delayMs >= minHeldDelayMs ? undefined : setTimeout(callback, delayMs);
  });
}

/**
 * Registers the states that the details of all record types share. `label` names the
 * type, `openList` shows its list to a rep or an admin, and `pendingLabel` and
 * `approveLabel` are the status that awaits a decision and the button that approves it.
 */
export function captureDetailStates({
  label,
  path,
  openList,
  pendingLabel = 'Submitted',
  approveLabel = 'Approve',
}) {
  const recordPath = new RegExp(`^${path}/[\\w-]+$`);

  async function openPendingRecord(context) {
    await openList(context);
    await openRecord(context, pendingLabel);
  }

  async function pressApprove(context) {
    await holdLongTimeouts(context);
    await context.app.press(new RegExp(`^${approveLabel}$`));
  }

  // Only a notification opens a record that is not in the cache.
  function captureUncachedRecord(title, stubRecord) {
    async function stub(app) {
      await app.emptyList(path);
      await stubRecord(app);
      // The read receipt is held, so that the demo data stays as it is.
      await app.holdRequests(/^\/notifications\/.*read/);
    }
    captureScreen(title, { as: 'admin', stub }, async ({ page, app }) => {
      await app.press('Notifications');
      const name = new RegExp(`^(Unread, )?${label} `, 'i');
      await page
        .getByRole('button', { name })
        .filter({ visible: true })
        .first()
        .click();
    });
  }

  captureUncachedRecord('detail loading', app => app.holdRequests(recordPath));
  captureUncachedRecord('detail error', app => app.failRequests(recordPath));
  captureScreen('detail not found', { as: 'rep' }, async context => {
    await context.app.stubResponse(
      recordPath,
      { code: 'not_found', message: 'Stub' },
      404,
    );
    await openPendingRecord(context);
  });
  captureScreen('detail refreshing', { as: 'rep' }, async context => {
    await openPendingRecord(context);
    await pullToRefresh(context);
  });
  captureScreen('detail for an admin', { as: 'admin' }, openPendingRecord);
  captureScreen('detail busy', { as: 'admin' }, async context => {
    await context.app.holdRequests(/\/transition$/);
    await openPendingRecord(context);
    await pressApprove(context);
  });
  captureScreen('detail offline', { as: 'superadmin' }, async context => {
    await openPendingRecord(context);
    await disconnect(context);
    await pressApprove(context);
  });
  captureScreen('detail already updated', { as: 'admin' }, async context => {
    await context.app.stubResponse(
      /\/transition$/,
      { code: 'stale_record', message: 'Stub' },
      409,
    );
    await openPendingRecord(context);
    await waitForScenario(context);
    await context.app.stubResponse(recordPath, record => ({
      ...record,
      version: record.version + 1,
      status: 'rejected',
      rejectionReason: 'Entered twice',
      allowedActions: [],
    }));
    await pressApprove(context);
  });
  captureScreen('reject', { as: 'admin' }, async context => {
    await openPendingRecord(context);
    await context.app.press(/^Reject$/);
    await context.page
      .getByLabel('Common reasons')
      .getByRole('radio')
      .first()
      .click();
  });
}

/** Runs in the page, whose AsyncStorage is `localStorage`. */
function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new DOMException('Stub', 'QuotaExceededError');
  };
}

/** Registers the states that the forms of all record types share. `fillForm` enters a valid record. */
export function captureFormStates({ path, fillForm }) {
  captureScreen('form not saved', { as: 'rep' }, async context => {
    await context.page.evaluate(failStorageWrites);
    await fillForm(context);
    await context.page.getByText('Not saved on this phone').waitFor();
  });
  captureScreen('form busy', { as: 'rep' }, async context => {
    await fillForm(context);
    await context.app.holdRequests(path);
    await holdLongTimeouts(context);
    await context.app.press(/^Submit /);
  });
  captureScreen('form refused', { as: 'rep' }, async context => {
    await fillForm(context);
    await context.app.stubResponse(
      path,
      { code: 'forbidden', message: 'Stub' },
      403,
    );
    await context.app.press(/^Submit /);
  });
}
