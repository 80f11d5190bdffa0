/** Basarnas: national, free and staffed 24 hours. Always listed first. */
export const SEARCH_AND_RESCUE_NUMBER = '115';

/** Run by local governments and not available everywhere, so never shown alone. */
export const LOCAL_EMERGENCY_NUMBER = '112';
