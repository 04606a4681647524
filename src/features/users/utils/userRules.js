/** @typedef {import('../../../api/schema').components['schemas']['User']} User */

const STAFF_ROLES = ['rep', 'dealer', 'factory'];
const ADMIN_ROLES = ['admin', 'superadmin'];

/** The roles that `viewer` may give, which are also the roles whose users they may change. */
export function getManageableRoles(viewer) {
  return viewer.role === 'superadmin'
    ? [...STAFF_ROLES, ...ADMIN_ROLES]
    : STAFF_ROLES;
}

/** Returns the props of the tag that marks a user who can't sign in yet or any more, or null. */
export function getUserTag(/** @type {User} */ user) {
  if (!user.active) {
    return { label: 'Disabled', icon: 'ban-outline', tone: 'neutral' };
  }
  return user.hasPassword
    ? null
    : { label: 'Invited', icon: 'mail-outline', tone: 'warning' };
}
