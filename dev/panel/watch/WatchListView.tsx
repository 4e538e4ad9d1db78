import type { ReactElement } from 'react';

import type { Language } from '../../../src/core/locale/Language';
import type { WatchRow } from '../../../src/core/watch-protocol/messages';
import { TARGET_ICON_NAMES } from '../../../src/ui/components/targetIconNames';
import { TARGET_PALETTES } from '../../../src/ui/theme/colors';
import { Icon, type IconName } from '../../browser/Icon';
import type { Simulator } from '../../simulator/Simulator';
import type { WatchModel } from '../../simulator/watch/WatchModel';
import { WatchArrow } from './WatchArrow';
import { getWatchText } from './watchTexts';

const ENTRY_COLORS: Record<string, string> = TARGET_PALETTES.dark;
const ENTRY_ICONS: Record<string, IconName> = {
  ...TARGET_ICON_NAMES,
  peer: 'account',
  qibla: 'mosque',
  trail: 'map-marker-path',
};

function DestinationRow({ row, model }: { row: WatchRow; model: WatchModel }): ReactElement {
  const { id, name, colour, icon } = row.entry;
  const turnDeg = model.computeTurnDeg(row.trueBearingDeg);
  return (
    <button type="button" onClick={() => model.selectDestination(id, name)}>
      <span aria-hidden className="watch-badge" style={{ background: ENTRY_COLORS[colour] }}>
        {icon === null ? Array.from(name)[0] : <Icon name={ENTRY_ICONS[icon]} size={20} />}
      </span>
      <span className="watch-row-texts">
        <bdi>{name}</bdi>
        {row.distance && <small>{`${row.distance.value} ${row.distance.unit}`}</small>}
      </span>
      {turnDeg !== null && <WatchArrow turnDeg={turnDeg} size={20} />}
    </button>
  );
}

export function WatchListView({
  simulator,
  language,
}: {
  simulator: Simulator;
  language: Language;
}): ReactElement {
  const { model } = simulator.watch;
  return (
    <div className="watch-list">
      <h2>{getWatchText(language, 'targets')}</h2>
      {model.hasOtherVersion && (
        <p className="watch-warning">{getWatchText(language, 'other_version')}</p>
      )}
      {!simulator.watch.isPhoneNearby() && (
        <p className="watch-warning">{getWatchText(language, 'no_phone')}</p>
      )}
      {!simulator.getState().watchList?.entries.length && (
        <p className="watch-empty">
          <Icon name="map-marker-plus-outline" size={30} />
          {getWatchText(language, 'empty_title')}
          <small>{getWatchText(language, 'empty_message')}</small>
        </p>
      )}
      {model.listRows().map((row) => (
        <DestinationRow key={row.entry.id} row={row} model={model} />
      ))}
    </div>
  );
}
