const brandColors = {
    primary: '#264653',
    onPrimary: '#FFFFFF',
    mint: '#78DBC8',
    onMint: '#0B2A27',
    mintOverlay: 'rgba(120, 219, 200, 0.16)',
    accent: '#D1406C',
    amber: '#F0AC3C',
    onAmber: '#3D2504',
    call: '#B42A56',
    onCall: '#FFFFFF',
    onImage: '#FFFFFF',
    routeLine: '#00B0FF',
    routeCasing: '#1C68D1',
};

export const lightColors = {
    ...brandColors,
    background: '#E4ECEA',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F5F3',
    text: '#10242B',
    textSecondary: '#4A6168',
    action: '#207665',
    onAction: '#FFFFFF',
    /** For bars and lines; its contrast is too low for text. */
    fill: '#2A9D87',
    success: '#17604F',
    successBackground: '#D9F1EB',
    warning: '#7A4A06',
    warningBackground: '#FDF0D5',
    danger: '#B42A56',
    dangerBackground: '#FCE6EC',
    divider: '#DCE6E3',
    outline: '#74898D',
    backdrop: '#0A1C22',
    selection: '#264653',
    onSelection: '#FFFFFF',
    shadow: 'rgba(38, 70, 83, 0.08)',
    mapTop: '#D3E9DF',
    mapBottom: '#EAF1E6',
    mapLabel: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
    ...brandColors,
    background: '#0C181D',
    surface: '#172930',
    surfaceMuted: '#213740',
    text: '#EEF5F3',
    textSecondary: '#A3B8BA',
    action: '#78DBC8',
    onAction: '#0B2A27',
    fill: '#4CC2AB',
    success: '#8FE5D4',
    successBackground: '#17423F',
    warning: '#F7CB7A',
    warningBackground: '#3D3118',
    danger: '#FF9DB9',
    dangerBackground: '#45202F',
    divider: '#2A424B',
    outline: '#7B9498',
    backdrop: '#000000',
    selection: '#78DBC8',
    onSelection: '#0B2A27',
    shadow: 'transparent',
    mapTop: '#10272B',
    mapBottom: '#0A151A',
    mapLabel: '#213740',
};

export const toneColors = {
    neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
    success: { foreground: 'success', background: 'successBackground' },
    warning: { foreground: 'warning', background: 'warningBackground' },
    danger: { foreground: 'danger', background: 'dangerBackground' },
    action: { foreground: 'onAction', background: 'action' },
    primary: { foreground: 'onPrimary', background: 'primary' },
    mint: { foreground: 'onMint', background: 'mint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof toneColors;

export const difficultyColors = {
    easy: '#2A9D87',
    moderate: '#C98410',
    hard: '#D95F2B',
    expert: '#D1406C',
};

export const gearBackgroundColors = ['#FBEFD6', '#DDEFEA', '#FBE6EA', '#DCEAF2'] as const;

export const scrims = {
    heroTop: ['rgba(14, 54, 88, 0.85)', 'rgba(14, 54, 88, 0)'],
    imageBottom: ['rgba(10, 28, 34, 0)', 'rgba(10, 28, 34, 0.82)'],
} as const;
