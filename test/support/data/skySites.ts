export const PARIS = { lat: 48.853, lon: 2.3055 };
export const LUXOR = { lat: 25.6989, lon: 32.6421 };
export const SYDNEY = { lat: -33.8688, lon: 151.2093 };
export const LONGYEARBYEN = { lat: 78.2232, lon: 15.6267 };
