const STATUSES = {
  draft: { label: 'Draft', icon: 'create-outline', colorKey: 'draft' },
  submitted: { label: 'Submitted', icon: 'time-outline', colorKey: 'pending' },
  pending: { label: 'Pending', icon: 'time-outline', colorKey: 'pending' },
  approved: {
    label: 'Approved',
    icon: 'checkmark-circle-outline',
    colorKey: 'approved',
  },
  confirmed: {
    label: 'Confirmed',
    icon: 'checkmark-circle-outline',
    colorKey: 'approved',
  },
  rejected: {
    label: 'Rejected',
    icon: 'close-circle-outline',
    colorKey: 'rejected',
  },
  in_production: {
    label: 'In production',
    icon: 'construct-outline',
    colorKey: 'inProduction',
  },
  ready: { label: 'Ready', icon: 'cube-outline', colorKey: 'ready' },
  dispatched: {
    label: 'Dispatched',
    icon: 'navigate-outline',
    colorKey: 'dispatched',
  },
  delivered: {
    label: 'Delivered',
    icon: 'checkmark-done-outline',
    colorKey: 'delivered',
  },
  waiting_to_sync: {
    label: 'Waiting to sync',
    icon: 'cloud-upload-outline',
    colorKey: 'waitingToSync',
  },
  needs_attention: {
    label: 'Needs attention',
    icon: 'alert-circle-outline',
    colorKey: 'rejected',
  },
};

export function getStatusLabel(status) {
  return STATUSES[status].label;
}

export function getStatusIcon(status) {
  return STATUSES[status].icon;
}

/** @returns {{ text: string, fill: string }} */
export function getStatusColors(colors, status) {
  return colors.status[STATUSES[status].colorKey];
}
