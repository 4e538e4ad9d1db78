import {
  getMilkyWaySamples,
  MILKY_WAY_SAMPLE_SPACING_DEG,
  type MilkyWaySample,
} from '../../astronomy/catalogs';
import { toRadians } from '../../math/angles';

const PIXEL_SIZE_DEG = 1.5;
export const MILKY_WAY_WIDTH_PX = 360 / PIXEL_SIZE_DEG;
export const MILKY_WAY_HEIGHT_PX = 180 / PIXEL_SIZE_DEG;

const KERNEL_RADIUS_PX = (2 * MILKY_WAY_SAMPLE_SPACING_DEG) / PIXEL_SIZE_DEG;
/** The sum of the kernel (1 - r²)² over samples that are half its radius apart. */
const KERNEL_SUM = (4 * Math.PI) / 3;

function addSample(brightnesses: Float32Array, sample: MilkyWaySample): void {
  const centerColumn = sample.rightAscensionDeg / PIXEL_SIZE_DEG - 0.5;
  const centerRow = (90 - sample.declinationDeg) / PIXEL_SIZE_DEG - 0.5;
  const columnRadius = KERNEL_RADIUS_PX / Math.cos(toRadians(sample.declinationDeg));
  const firstRow = Math.ceil(centerRow - KERNEL_RADIUS_PX);
  const firstColumn = Math.ceil(centerColumn - columnRadius);
  for (let row = firstRow; row < centerRow + KERNEL_RADIUS_PX; row++) {
    const offsetY = (row - centerRow) / KERNEL_RADIUS_PX;
    for (let column = firstColumn; column < centerColumn + columnRadius; column++) {
      const offsetX = (column - centerColumn) / columnRadius;
      const falloff = 1 - offsetX * offsetX - offsetY * offsetY;
      if (falloff > 0) {
        const pixelIndex =
          row * MILKY_WAY_WIDTH_PX + ((column + MILKY_WAY_WIDTH_PX) % MILKY_WAY_WIDTH_PX);
        brightnesses[pixelIndex] += (255 * sample.brightness * falloff * falloff) / KERNEL_SUM;
      }
    }
  }
}

/**
 * An equirectangular J2000 image with one brightness byte a pixel. Right ascension increases from 0°
 * at the left edge, and declination decreases from 90° at the top.
 */
export function rasterizeMilkyWay(): Uint8Array {
  const brightnesses = new Float32Array(MILKY_WAY_WIDTH_PX * MILKY_WAY_HEIGHT_PX);
  getMilkyWaySamples().forEach((sample) => addSample(brightnesses, sample));
  return new Uint8Array(new Uint8ClampedArray(brightnesses).buffer);
}
