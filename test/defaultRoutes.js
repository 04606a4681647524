import { reply } from './createFakeApi';
import { buildDashboard, buildMonthSummary, buildPage } from './fixtures';

/** The responses of a company that has `user` and no records. */
export function buildDefaultRoutes(user) {
  return {
    'GET /auth/setup': { isSetupRequired: false },
    'POST /auth/login': { token: 'test-token', user },
    'POST /auth/logout': reply(204),
    'GET /me': user,
    'PUT /me/push-token': reply(204),
    'GET /dashboard': buildDashboard(),
    'GET /reports/summary': buildMonthSummary(),
    'GET /users': buildPage(),
    'GET /dealers': buildPage(),
    'GET /products': buildPage(),
    'GET /vehicles': buildPage(),
    'GET /balances': buildPage(),
    'GET /notifications': { ...buildPage(), unreadCount: 0 },
    'GET /orders': buildPage(),
    'GET /collections': buildPage(),
    'GET /expenses': buildPage(),
    'GET /approvals': buildPage(),
    'GET /production/totals': { items: [] },
  };
}
