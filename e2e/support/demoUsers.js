import users from '../../dev/demoUsers.json';

function filterByRole(role) {
  return users.filter(user => user.role === role);
}

export const demoUsers = {
  superadmin: filterByRole('superadmin')[0],
  admin: filterByRole('admin')[0],
  rep: filterByRole('rep')[0],
  secondRep: filterByRole('rep')[1],
  factory: filterByRole('factory')[0],
  dealer: filterByRole('dealer').find(user => user.canOrder),
  restrictedDealer: filterByRole('dealer').find(user => !user.canOrder),
};
