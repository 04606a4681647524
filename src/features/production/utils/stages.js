/** The stages of an order that the factory still has to move on, in order. */
export const STAGES = {
  approved: {
    actionLabel: 'Start production',
    notePlaceholder: 'Batch, expected date…',
    emptyMessage: 'Orders appear here as soon as head office approves them.',
    tone: 'success',
  },
  in_production: {
    actionLabel: 'Mark ready',
    notePlaceholder: 'Where it is kept, packing…',
    emptyMessage: 'Start production on an approved order to see it here.',
    tone: 'brand',
  },
  ready: {
    actionLabel: 'Mark dispatched',
    notePlaceholder: 'Vehicle, delivery note number…',
    emptyMessage: 'Orders that are ready to leave the factory appear here.',
    tone: 'info',
  },
  dispatched: {
    actionLabel: 'Mark delivered',
    notePlaceholder: 'Who received it…',
    emptyMessage: 'Orders on their way to a dealer appear here.',
    tone: 'info',
  },
};

/** The stages whose quantities are still to produce. */
export const UNPRODUCED_STAGES = ['approved', 'in_production'];
