import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { ArFrame } from '../../../../src/core/measure/ArFrame';
import type { ArViewProps } from '../../../../src/services/media/AugmentedReality';
import type { FileStorage } from '../../../../src/services/storage/FileStorage';
import type { Simulator } from '../../../simulator/Simulator';
import { drawRoom } from './drawRoom';
import { FakeArSession } from './FakeArSession';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** Redraws `canvas` whenever the camera or the size has changed, until the result is called. */
function startDrawing(canvas: HTMLCanvasElement, session: FakeArSession): () => void {
  let drawnCameraJson = '';
  let requestId = requestAnimationFrame(drawFrame);

  function drawFrame(): void {
    requestId = requestAnimationFrame(drawFrame);
    const context = canvas.getContext('2d');
    if (context === null || canvas.clientHeight === 0) {
      return;
    }
    session.setAspectRatio(canvas.clientWidth / canvas.clientHeight);
    const camera = session.getRoomCamera();
    if (JSON.stringify(camera) !== drawnCameraJson) {
      drawnCameraJson = JSON.stringify(camera);
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      drawRoom(context, camera);
    }
  }

  return () => cancelAnimationFrame(requestId);
}

async function encodeJpeg(canvas: HTMLCanvasElement | null): Promise<Uint8Array> {
  const blob =
    canvas && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg')));
  if (blob === null) {
    throw new Error('The AR view has no image');
  }
  return new Uint8Array(await blob.arrayBuffer());
}

export function createFakeArView(
  simulator: Simulator,
  fileStorage: FileStorage,
): ComponentType<ArViewProps> {
  return function FakeArView({
    isActive,
    isRedOnly,
    anchors,
    onFrame,
    onError,
    ref,
  }: ArViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const [session] = useState(() => new FakeArSession(simulator));

    const handleFrame = useEffectEvent((frame: ArFrame) => {
      if (simulator.getState().hasArSessionFault) {
        onError(new Error('CameraNotAvailableException'));
      } else {
        onFrame(frame);
      }
    });
    useEffect(() => session.setAnchors(anchors ?? []), [anchors, session]);
    useEffect(
      () => (isActive ? session.subscribeToFrames((frame) => handleFrame(frame)) : undefined),
      [isActive, session],
    );
    useEffect(() => {
      // Under Jest there is no DOM, and the view only emits frames.
      const canvas = typeof document === 'undefined' ? null : canvasRef.current;
      return isActive && canvas ? startDrawing(canvas, session) : undefined;
    }, [isActive, session]);
    useImperativeHandle(ref, () => ({
      captureSnapshot: async (path) =>
        fileStorage.writeBytes(path, await encodeJpeg(canvasRef.current)),
    }));

    return (
      <div aria-hidden style={{ ...FILL_STYLE, background: isRedOnly ? 'red' : 'black' }}>
        <canvas
          ref={canvasRef}
          style={{ ...FILL_STYLE, mixBlendMode: isRedOnly ? 'multiply' : 'normal' }}
        />
      </div>
    );
  };
}
