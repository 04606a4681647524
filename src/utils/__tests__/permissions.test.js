import { buildUser } from '../../../test/fixtures';
import { getPermissions } from '../permissions';

const ADMIN_PERMISSIONS = [
  'isAdmin',
  'canCreateOrder',
  'canEditPrice',
  'canSeeAmounts',
  'canSeeExpenses',
];

test.each([
  [{ role: 'superadmin' }, ['isSuperadmin', ...ADMIN_PERMISSIONS]],
  [{ role: 'admin' }, ADMIN_PERMISSIONS],
  [
    { role: 'rep' },
    [
      'canCreateOrder',
      'canCreateCollection',
      'canCreateExpense',
      'canSeeAmounts',
      'canSeeExpenses',
    ],
  ],
  [{ role: 'dealer' }, ['canSeeAmounts']],
  [{ role: 'dealer', canOrder: true }, ['canCreateOrder', 'canSeeAmounts']],
  [
    { role: 'dealer', canCollect: true },
    ['canCreateCollection', 'canSeeAmounts'],
  ],
  [{ role: 'factory', canOrder: true, canCollect: true }, []],
])('%j has only %j', (profile, expected) => {
  const permissions = getPermissions(buildUser(profile));

  const actual = Object.keys(permissions).filter(name => permissions[name]);

  expect(new Set(actual)).toEqual(new Set(expected));
});
