const lightPalette = {
  background: '#F5F3EE',
  surface: '#FCFBF9',
  surfaceVariant: '#EFEBE2',
  inputFill: '#FFFFFF',
  textPrimary: '#0B1B32',
  textSecondary: '#565C63',
  divider: '#E6E2D8',
  inputOutline: '#A67C1B',
  controlOutline: '#84827A',
  focusOutline: '#0F6B8C',
  primary: '#0B1B32',
  onPrimary: '#FFFFFF',
  brand: '#0B6B63',
  brandContainer: '#D9F0EB',
  onBrand: '#FFFFFF',
  badge: '#B82D5F',
  onBadge: '#FFFFFF',
  error: '#B91C1C',
  approve: '#166534',
  reject: '#B91C1C',
  onDecision: '#FFFFFF',
  headerGradient: ['#0B1B32', '#0B4A4F'],
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9D3DC',
  onHeaderAmount: '#FAC775',
  tileOutlineGradient: ['#CC386C80', '#06B5D480'],
  skeleton: '#E6E2D8',
  scrim: 'rgba(15,23,42,0.4)',
  status: {
    draft: {
      text: '#475569',
      fill: '#E9ECF0',
    },
    pending: {
      text: '#92400E',
      fill: '#FEF3C7',
    },
    approved: {
      text: '#166534',
      fill: '#DCFCE7',
    },
    rejected: {
      text: '#B91C1C',
      fill: '#FEE2E2',
    },
    inProduction: {
      text: '#6D28D9',
      fill: '#EDE9FE',
    },
    ready: {
      text: '#0C5A73',
      fill: '#D3F1F8',
    },
    dispatched: {
      text: '#1D4ED8',
      fill: '#DBEAFE',
    },
    delivered: {
      text: '#FFFFFF',
      fill: '#166534',
    },
    waitingToSync: {
      text: '#9A3412',
      fill: '#FFF7ED',
    },
  },
  onHeaderMuted: 'rgba(255,255,255,0.22)',
  shadow: 'rgba(11,27,50,0.1)',
};

const darkPalette = {
  background: '#0A0F1E',
  surface: '#111A33',
  surfaceVariant: '#18254A',
  inputFill: '#18254A',
  textPrimary: '#F1F4F8',
  textSecondary: '#A3AFC2',
  divider: '#223158',
  inputOutline: '#6578AD',
  controlOutline: '#6578AD',
  focusOutline: '#5EEAD5',
  primary: '#D4AF37',
  onPrimary: '#2A2108',
  brand: '#5EEAD5',
  brandContainer: '#134E4A',
  onBrand: '#042F2E',
  badge: '#FF8FB3',
  onBadge: '#2B0716',
  error: '#FCA5A5',
  approve: '#4ADE80',
  reject: '#F87171',
  onDecision: '#0A0F1E',
  headerGradient: ['#18254A', '#0F4448'],
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9D3DC',
  onHeaderAmount: '#FAC775',
  tileOutlineGradient: ['#5EEAD5E1', '#ABCEC880'],
  skeleton: '#26345C',
  scrim: 'rgba(2,6,23,0.62)',
  status: {
    draft: {
      text: '#CBD5E1',
      fill: '#28324B',
    },
    pending: {
      text: '#FBBF24',
      fill: '#3C392A',
    },
    approved: {
      text: '#4ADE80',
      fill: '#143C3C',
    },
    rejected: {
      text: '#FCA5A5',
      fill: '#441D30',
    },
    inProduction: {
      text: '#C4B5FD',
      fill: '#2F2B64',
    },
    ready: {
      text: '#67E8F9',
      fill: '#123C55',
    },
    dispatched: {
      text: '#93C5FD',
      fill: '#192F5A',
    },
    delivered: {
      text: '#052E16',
      fill: '#4ADE80',
    },
    waitingToSync: {
      text: '#FDBA74',
      fill: '#2A2230',
    },
  },
  onHeaderMuted: 'rgba(255,255,255,0.22)',
  shadow: 'rgba(0,0,0,0.35)',
};

/** Adds the aliases that components use for a meaning other than a status. */
function addSemanticColors(palette) {
  const { status } = palette;
  return {
    ...palette,
    success: status.approved.text,
    warning: status.pending.text,
    tones: {
      brand: { text: palette.brand, fill: palette.brandContainer },
      success: status.approved,
      warning: status.pending,
      error: status.rejected,
      info: status.dispatched,
      neutral: status.draft,
    },
  };
}

export const lightColors = addSemanticColors(lightPalette);
export const darkColors = addSemanticColors(darkPalette);
