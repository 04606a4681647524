import {
  buildNotification,
  buildNotificationPage,
} from '../../test/fixtures/notifications';
import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';

const MINUTE_MS = 60_000;

function buildSamplePage() {
  const samples = [
    {
      status: 'rejected',
      number: 'ORD-2026-00041',
      note: 'Clear the overdue payments first',
    },
    {
      entityType: 'collection',
      status: 'confirmed',
      number: 'COL-2026-00017',
      subject: DEVANAGARI_NAME,
    },
    {
      status: 'dispatched',
      subject: LONG_NAME,
      number: 'ORD-2026-00036',
      actorName: 'Imran Khan',
      note: 'MH 15 GV 4821, delivery note 1182',
      isRead: true,
    },
    {
      entityType: 'expense',
      number: null,
      subject: 'vehicle_maintenance',
      isRead: true,
    },
    {
      status: 'in_production',
      number: 'ORD-2026-00031',
      actorName: 'Imran Khan',
      isRead: true,
    },
  ];
  return buildNotificationPage(
    samples.map((sample, index) =>
      buildNotification({
        ...sample,
        createdAt: new Date(Date.now() - 9 ** (index + 1) * MINUTE_MS),
      }),
    ),
  );
}

function openList({ app }) {
  return app.press('Notifications');
}

function captureList(title, stub, arrange) {
  captureScreen(title, { as: 'rep', stub }, async context => {
    await openList(context);
    await arrange?.(context);
  });
}

function stubSamples(app) {
  return app.stubResponse('/notifications', buildSamplePage());
}

captureScreen('list for an admin', { as: 'admin' }, openList);
captureScreen(
  'loading more rows',
  {
    as: 'admin',
    stub: app => app.holdNextPage('/notifications'),
    scrollTo: page => page.getByLabel('Loading more'),
  },
  openList,
);
captureList('list', stubSamples);
captureList('refreshing', stubSamples, pullToRefresh);
captureList('offline', stubSamples, disconnect);
captureList('empty', app =>
  app.stubResponse('/notifications', buildNotificationPage([])),
);
captureList('loading', app => app.holdRequests('/notifications'));
captureList('error', app => app.failRequests('/notifications'));
