import { formatMonth } from '../../../utils/dates';
import { getRoleLabel } from '../../../utils/roles';
import { PAYMENT_MODES } from '../../collections/utils/paymentModes';
import { EXPENSE_CATEGORIES } from '../../expenses/utils/expenseText';

/**
 * What each report counts. `buildFilters` returns list filters, which the report,
 * the list behind it and the export all receive, so that their totals agree.
 */
export const REPORT_TYPES = {
  order: {
    resource: 'orders',
    listRoute: 'OrderList',
    label: 'Sales',
    dealerLabel: 'Orders',
    statusLabel: 'Approved',
    groupBys: ['dealer', 'product', 'rep'],
    buildFilters: ({ from, to }) => ({ approvedFrom: from, approvedTo: to }),
  },
  collection: {
    resource: 'collections',
    listRoute: 'CollectionList',
    label: 'Collections',
    dealerLabel: 'Payments',
    statusLabel: 'Confirmed',
    groupBys: ['mode', 'rep', 'dealer'],
    buildFilters: ({ from, to }) => ({ status: ['confirmed'], from, to }),
  },
  expense: {
    resource: 'expenses',
    listRoute: 'ExpenseList',
    label: 'Expenses',
    statusLabel: 'Approved',
    groupBys: ['category', 'rep'],
    buildFilters: ({ from, to }) => ({ status: ['approved'], from, to }),
  },
};

/** `filterName` is the list filter that takes a group's `key`. */
export const GROUPINGS = {
  month: { title: 'By month', getLabel: ({ key }) => formatMonth(key) },
  dealer: {
    title: 'By dealer',
    filterName: 'dealerId',
    roles: ['superadmin', 'admin', 'rep'],
    getDetail: ({ detail }) => detail,
  },
  product: { title: 'By product', filterName: 'productId' },
  rep: {
    title: 'By rep',
    filterName: 'createdBy',
    roles: ['superadmin', 'admin'],
    // Admins and dealers create records too.
    getDetail: ({ detail }) => (detail === 'rep' ? '' : getRoleLabel(detail)),
  },
  mode: {
    title: 'By mode',
    filterName: 'mode',
    getLabel: ({ key }) => PAYMENT_MODES[key].label,
  },
  category: {
    title: 'By category',
    filterName: 'category',
    getLabel: ({ key }) => EXPENSE_CATEGORIES[key].label,
  },
};

export function getReportLabel(entityType, role) {
  const { label, dealerLabel } = REPORT_TYPES[entityType];
  return role === 'dealer' ? dealerLabel : label;
}

/** Returns the breakdowns of a report that tell a user with `role` something. */
export function listGroupBys(entityType, role) {
  return REPORT_TYPES[entityType].groupBys.filter(
    groupBy => GROUPINGS[groupBy].roles?.includes(role) ?? true,
  );
}

/** @param {import('../../../api/schema').components['schemas']['ReportGroup']} group */
export function getGroupLabel(groupBy, group) {
  return GROUPINGS[groupBy].getLabel?.(group) ?? group.name;
}
