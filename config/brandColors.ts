/** The theme colours that the system draws before or outside the app: the splash screen and the notification icon. */
export const BRAND_COLORS = { accent: '#0A62C4', lightBackground: '#F2F5F9', darkBackground: '#0B131C' };
