export const DEMO_SITE = { lat: 31.2304, lng: 121.4737 };
