import { buildUser } from '../../../test/fixtures';
import { getPermissions } from '../permissions';

const BASE_PERMISSIONS = ['canSeeAmounts', 'canReceiveNotifications'];
const ADMIN_PERMISSIONS = [
  'isAdmin',
  'canBrowseDealers',
  'canCreateOrder',
  'canEditPrice',
  ...BASE_PERMISSIONS,
  'canSeeExpenses',
];

test.each([
  [
    { role: 'superadmin' },
    ['isSuperadmin', 'canManageProduction', ...ADMIN_PERMISSIONS],
  ],
  [{ role: 'admin' }, ADMIN_PERMISSIONS],
  [
    { role: 'rep' },
    [
      'canBrowseDealers',
      'canCreateOrder',
      'canCreateCollection',
      'canCreateExpense',
      ...BASE_PERMISSIONS,
      'canSeeExpenses',
    ],
  ],
  [{ role: 'dealer' }, BASE_PERMISSIONS],
  [{ role: 'dealer', canOrder: true }, ['canCreateOrder', ...BASE_PERMISSIONS]],
  [
    { role: 'dealer', canCollect: true },
    ['canCreateCollection', ...BASE_PERMISSIONS],
  ],
  [
    { role: 'factory', canOrder: true, canCollect: true },
    ['canManageProduction'],
  ],
])('%j has only %j', (profile, expected) => {
  const permissions = getPermissions(buildUser(profile));

  const actual = Object.keys(permissions).filter(name => permissions[name]);

  expect(new Set(actual)).toEqual(new Set(expected));
});
