import { createQrMatrix } from '../../../../src/core/qr/encodeQrCode';
import type { Unsubscribe } from '../../../../src/services/Unsubscribe';
import type { Simulator } from '../../../simulator/Simulator';
import { createCanvasContext } from './readLuminance';
import { renderLandscape, type Ridge } from './renderLandscape';
import { SimulatedSkyline } from './SimulatedSkyline';

const REDRAW_INTERVAL_MS = 50;
/** The landscape is ray-cast on the CPU, so it has a lower resolution than the frame. */
const LANDSCAPE_SCALE = 0.5;
const QR_CODE_WIDTH_FRACTION = 0.42;
/** A hand-held code is never exactly upright. */
const QR_CODE_ROTATION_RAD = -0.06;

function drawQrCode(context: CanvasRenderingContext2D, text: string): void {
  const { width, height } = context.canvas;
  const matrix = createQrMatrix(text);
  const moduleSizePx = (width * QR_CODE_WIDTH_FRACTION) / matrix.length;
  context.translate(width / 2, height / 2);
  context.rotate(QR_CODE_ROTATION_RAD);
  context.scale(moduleSizePx, moduleSizePx);
  context.translate(-matrix.length / 2, -matrix.length / 2);
  context.fillStyle = '#EDE9E0';
  context.fillRect(0, 0, matrix.length, matrix.length);
  context.beginPath();
  matrix.forEach((row, y) => row.forEach((isDark, x) => isDark && context.rect(x, y, 1, 1)));
  context.fillStyle = '#1D2026';
  context.fill();
  context.resetTransform();
}

/** Continuously renders the view of the simulated phone's rear camera. */
export function startScene(context: CanvasRenderingContext2D, simulator: Simulator): Unsubscribe {
  const { width, height } = context.canvas;
  const landscape = new ImageData(width * LANDSCAPE_SCALE, height * LANDSCAPE_SCALE);
  const landscapeContext = createCanvasContext(landscape.width, landscape.height);
  const skyline = new SimulatedSkyline(simulator);
  let drawnSceneKey = '';
  let drawnRidges: readonly Ridge[] = [];

  function drawScene(): void {
    const { deviceToEnu } = simulator.motion.getKinematics();
    const { cameraQrText } = simulator.getState();
    const sceneKey = [
      ...Object.values(deviceToEnu).map((value) => value.toFixed(3)),
      cameraQrText,
    ].join();
    const ridges = skyline.getRidges();
    if (sceneKey === drawnSceneKey && ridges === drawnRidges) {
      return;
    }
    drawnSceneKey = sceneKey;
    drawnRidges = ridges;
    renderLandscape(landscape, deviceToEnu, ridges);
    landscapeContext.putImageData(landscape, 0, 0);
    context.drawImage(landscapeContext.canvas, 0, 0, width, height);
    if (cameraQrText !== '') {
      drawQrCode(context, cameraQrText);
    }
  }

  drawScene();
  const timer = setInterval(drawScene, REDRAW_INTERVAL_MS);
  return () => clearInterval(timer);
}
