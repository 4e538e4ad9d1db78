import { join } from 'node:path';

export const SCREENSHOT_DIRECTORY = join(__dirname, '../../output/screenshots');

/** The type of the test annotation whose description is the path of a captured screenshot. */
export const SCREENSHOT_ANNOTATION = 'screenshot';
