import { type ReactElement, type Ref, useState, useSyncExternalStore } from 'react';

import { clampToRange } from '../../src/core/math/numbers';
import { Segments } from './controls/Segments';

const PHONE_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};
type PhoneSizeName = keyof typeof PHONE_SIZES;

const BEZEL_PX = 10;
/** The page's padding and the size control. */
const RESERVED_HEIGHT_PX = 76;
const RESERVED_WIDTH_PX = 16;
const MINIMUM_SCALE = 0.5;

interface PhoneFrameProps {
  readonly url: string;
  readonly frameRef: Ref<HTMLIFrameElement>;
}

function subscribeToResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

export function PhoneFrame({ url, frameRef }: PhoneFrameProps): ReactElement {
  const [sizeName, setSizeName] = useState<PhoneSizeName>('regular');
  const windowWidth = useSyncExternalStore(subscribeToResize, () => innerWidth);
  const windowHeight = useSyncExternalStore(subscribeToResize, () => innerHeight);
  const size = PHONE_SIZES[sizeName];
  const outerWidth = size.width + 2 * BEZEL_PX;
  const outerHeight = size.height + 2 * BEZEL_PX;
  const fittingScale = Math.min(
    (windowWidth - RESERVED_WIDTH_PX) / outerWidth,
    (windowHeight - RESERVED_HEIGHT_PX) / outerHeight,
  );
  const scale = clampToRange(fittingScale, MINIMUM_SCALE, 1);
  // Playwright's hit test in a frame accounts for `transform`, but not for the `scale` property.
  const transform = `scale(${scale})`;

  return (
    <div className="stage">
      <div style={{ width: outerWidth * scale, height: outerHeight * scale }}>
        <div className="phone" data-size={sizeName} style={{ padding: BEZEL_PX, transform }}>
          <iframe ref={frameRef} title="Phone" src={url} {...size} />
        </div>
      </div>
      <Segments
        label="Screen"
        value={sizeName}
        options={[
          { value: 'regular', label: '390 × 844' },
          { value: 'small', label: '320 × 568' },
        ]}
        onChange={setSizeName}
      />
    </div>
  );
}
