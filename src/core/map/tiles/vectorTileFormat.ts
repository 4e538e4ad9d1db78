// The field numbers and constants of the Mapbox Vector Tile specification, version 2.1.

export const LAYER_FIELD = 3;
export const LAYER_FIELDS = { name: 1, features: 2, keys: 3, values: 4, extent: 5, version: 15 };
export const FEATURE_FIELDS = { tags: 2, type: 3, geometry: 4 };
export const VALUE_FIELDS = { signedInteger: 6, boolean: 7 };
export const COMMANDS = { moveTo: 1, lineTo: 2 };
export const LINE_STRING_TYPE = 2;
