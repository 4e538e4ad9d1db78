import type { ReactElement } from 'react';

import type { NaturalObject } from '../../../core/astronomy/ephemeris';
import { findNight } from '../../../core/astronomy/night';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MOON_CREDIT, PHOTOGRAPHS } from '../glyphs/photographs';
import type { SkyViewProps } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { SunWarning } from '../SunWarning';
import { TwilightSection } from '../tonight/TwilightSection';
import { AltitudeCard } from './AltitudeCard';
import { listObjectProperties } from './listObjectProperties';
import { PhotographCredit } from './ObjectHeader';

export function NaturalObjectDetails({
  object,
  observer,
  nowMs,
}: SkyViewProps & { readonly object: NaturalObject }): ReactElement {
  const localization = useLocalization();
  const isSun = object.id === 'sun';
  const credit = object.id === 'moon' ? MOON_CREDIT : PHOTOGRAPHS[object.id];
  return (
    <>
      {isSun && <SunWarning style={skyStyles.block} />}
      <AltitudeCard object={object} observer={observer} nowMs={nowMs} />
      <ListGroup style={skyStyles.block}>
        {listObjectProperties(object, nowMs, localization).map(({ key, value }) => (
          <ReadingRow
            key={key}
            label={localization.t(`sky.detail.properties.${key}`)}
            value={value}
          />
        ))}
      </ListGroup>
      {credit && <PhotographCredit author={credit.author} license={credit.license} />}
      {isSun && <TwilightSection night={findNight(observer, nowMs)} observer={observer} />}
    </>
  );
}
